main { width: min(1120px, 100% - 24px); padding: clamp(16px, 3vw, 36px); }
h1 { margin-bottom: 0.6em; font-size: clamp(28px, 4vw, 44px); }
h2 { margin: 0; font-size: 1.25em; }
h3 { margin: 0.8em 0 0.25em; font-size: 0.9em; }
.overline { margin: 0; color: var(--primary); font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
.columns { display: flex; gap: 1.8em; font-size: clamp(20px, 2vw, 24px); }
.columns p { font-size: 0.8em; }
.courts { flex: 5; }
.standings { flex: 6; }

.court {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  padding: 6px;
  border-radius: 12px;
  outline: 2px solid #ffffff99;
  outline-offset: -7px;
  color: #ffffff;
}
.court.padel { background: #1d5fb8; }
.court.tennis { background: #2e7d4f; }
.court ul { align-self: center; margin: 0; padding: 0.3em; list-style: none; text-align: center; }
.court li { padding: 0.2em 0; font-weight: 600; line-height: 1.2; }
.court li.open { font-style: italic; font-weight: 400; }
.net { display: flex; flex-direction: column; align-items: center; font-size: 0.75em; }
.net::before, .net::after { flex: 1; border-left: 2px solid; content: ""; opacity: 0.6; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; line-height: 1.2; }
th, td { padding: 0.45em 0.35em; border-bottom: 1px solid var(--outline); text-align: center; white-space: nowrap; }
thead th { color: var(--on-surface-variant); font-size: 0.7em; }
td.muted { padding-inline: 0.6em; font-size: 0.8em; }
.player { width: 100%; padding-inline: 8px; font-weight: 600; text-align: left; white-space: normal; }
.points { color: var(--on-primary-container); font-weight: 700; }

@media screen and (max-width: 800px) {
  .columns { flex-direction: column; }
}
@media screen and (max-width: 480px) {
  h1 { font-size: 24px; }
  .overline { margin-bottom: 4px; font-size: 12px; }
  .columns { font-size: 16px; }
  .columns p, td.muted { font-size: 14px; }
  thead th { font-size: 12px; }
  .court ul { padding-block: 0.6em; }
  th, td { padding-block: 0.65em; }
  .detail { display: none; }
}

@page { margin: 12mm; }
@media print {
  body { background: none; }
  .brand, footer { display: none; }
  main { width: auto; margin: 0; padding: 0; border: 0; }
  h1 { font-size: 26pt; }
  .columns {
    /* The type shrinks until the taller column fits under the title on A4 and US Letter. */
    --available-height: 210mm;
    --height-in-em: calc(5 + max(var(--row-count) * 1.9, var(--court-count) * 6.4));
    font-size: clamp(8pt, var(--available-height) / var(--height-in-em), 16pt);
  }
  th, td, td.muted { padding-block: 0.3em; }
  article, tr { break-inside: avoid; }
  /* Browsers omit backgrounds by default. */
  .court.padel, .court.tennis { padding: 0; border: 2px solid; outline: 0; background: none; color: inherit; }
}
