const TEXTS = {
  en: ({ holder, kind, email, supplier }) => ({
    subject: 'You are invited to follow a contract',
    invitation: `${holder} invites you to follow their ${kind} contract with ${supplier}. You can see its consumption and bills in the Utility Account app, but cannot change anything.`,
    active: `Sign in as ${email}, and the contract is on your Home screen.`,
    invited: `Create a free profile with the address ${email}, and the contract will be on your Home screen.`,
    open: 'Open Utility Account',
    note: 'If you do not know this person, ignore this message.',
  }),
  hr: ({ holder, kind, email, supplier }) => ({
    subject: 'Pozvani ste pratiti ugovor',
    invitation: `${holder} poziva Vas da pratite ugovor o opskrbi ${kind === 'gas' ? 'plinom' : 'električnom energijom'} (${supplier}). U aplikaciji Utility Account možete vidjeti potrošnju i račune, ali ne možete ništa mijenjati.`,
    active: `Prijavite se kao ${email} i ugovor će biti na početnom zaslonu.`,
    invited: `Besplatno izradite profil s adresom ${email} i ugovor će biti na početnom zaslonu.`,
    open: 'Otvorite Utility Account',
    note: 'Ako ne poznajete tu osobu, zanemarite ovu poruku.',
  }),
};

async function guestInvitation({ db, config }, { guestId, language }) {
  // The holder's name is the supplier's record, so nobody can put words of their own in this mail.
  const guest = await db
    .selectFrom('guests')
    .innerJoin('contracts', 'contracts.id', 'guests.contractId')
    .innerJoin('customers', 'customers.id', 'contracts.customerId')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .select(['inviteEmail as email', 'state', 'fullName as holder', 'kind'])
    .where('guests.id', '=', guestId)
    .where('state', '<>', 'revoked')
    .executeTakeFirst();
  if (!guest) return undefined;

  const texts = TEXTS[language]({ ...guest, supplier: config.supplier.name });
  return {
    to: guest.email,
    language,
    subject: texts.subject,
    paragraphs: [texts.invitation, texts[guest.state]],
    link: config.publicUrl && { label: texts.open, url: config.publicUrl },
    notes: [texts.note],
  };
}

export const mails = { guestInvitation };
