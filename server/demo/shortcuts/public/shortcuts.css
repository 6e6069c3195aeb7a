.demo {
  display: grid;
  order: 1;
  gap: 12px;
  color: light-dark(#475569, #9ba1a6);
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

html[lang='en'] .demo [lang='hr'],
html[lang='hr'] .demo [lang='en'] {
  display: none;
}

.demo p {
  margin: 0;
  font-weight: 600;
}

.demo :is(button, a) {
  padding: 14px 16px;
  border: 1px dashed;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.demo :is(button, a):active {
  opacity: 0.7;
}

.demo :is(strong, a) {
  display: block;
  color: light-dark(#0369a1, #38bdf8);
  font-size: 16px;
  font-weight: 600;
}
