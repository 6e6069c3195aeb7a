import escapeHtml from 'escape-html';

const paragraph = (text) => `<p style="margin:0 0 16px">${escapeHtml(text)}</p>`;

const codeBox = (code) =>
  `<p style="margin:0 0 16px;padding:16px;background:#e0f2fe;border-radius:8px;text-align:center;font-size:32px;font-weight:bold;letter-spacing:8px">${escapeHtml(code)}</p>`;

const button = ({ label, url }) =>
  `<p style="margin:0 0 16px"><a href="${escapeHtml(url)}" style="display:inline-block;padding:12px 20px;background:#0369a1;color:#ffffff;border-radius:8px;text-decoration:none;font-weight:bold">${escapeHtml(label)}</a></p>`;

/**
 * Lays out a composer's content as text and HTML: `paragraphs`, then an optional `code`, an
 * optional `link` (`{ label, url }`) and closing `notes`. A code also leads the subject.
 */
export function renderMail({ mailFrom, supplier }, content) {
  const { to, language, subject, paragraphs, code, link, notes = [], attachments } = content;
  const footer = [supplier.name, supplier.street, supplier.place, supplier.phone, supplier.email]
    .filter(Boolean)
    .join(' • ');
  const body = [
    ...paragraphs.map(paragraph),
    code && codeBox(code),
    link && button(link),
    ...notes.map(paragraph),
  ];
  const text = [...paragraphs, code, link && `${link.label}: ${link.url}`, ...notes, footer];

  return {
    from: mailFrom,
    to: { address: to },
    subject: code ? `${code} – ${subject}` : subject,
    attachments,
    text: text.filter(Boolean).join('\n\n'),
    html: `<!doctype html><html lang="${language}"><body style="margin:0;padding:20px;background:#ffffff;color:#1e293b;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:auto;padding:20px;background:#f8fafc;border:1px solid #e5e5e5;border-radius:12px">
<h1 style="margin:0 0 16px;font-size:20px">${escapeHtml(subject)}</h1>
${body.filter(Boolean).join('\n')}
<p style="margin:0;color:#64748b;font-size:13px">${escapeHtml(footer)}</p>
</div></body></html>`,
  };
}
