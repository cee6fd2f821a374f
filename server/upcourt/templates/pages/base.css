:root {
  color-scheme: light dark;
  --primary: #008236;
  --on-primary: #ffffff;
  --primary-container: #e6f3e8;
  --on-primary-container: #016630;
  --background: #f9fafb;
  --surface: #ffffff;
  --surface-variant: #f3f4f6;
  --on-surface: #0a0a0a;
  --on-surface-variant: #4a5565;
  --outline: #e5e7eb;
  --error: #c10007;
  --error-container: #fef2f2;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #5fd98a;
    --on-primary: #04210f;
    --primary-container: #16301f;
    --on-primary-container: #b9f8cf;
    --background: #0c120e;
    --surface: #161e19;
    --surface-variant: #202a24;
    --on-surface: #f1f5f2;
    --on-surface-variant: #a5b3aa;
    --outline: #2a352e;
    --error: #ffa2a2;
    --error-container: #3a1719;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font: 16px/1.5 Inter, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}
.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  padding: 28px 16px 64px;
  background: linear-gradient(135deg, #014d24, #008236);
  color: #ffffff;
  font-size: 22px;
  font-weight: 700;
}
main {
  width: min(480px, 100% - 32px);
  margin: -40px auto 0;
  padding: 24px 20px;
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--surface);
}
main > :last-child { margin-bottom: 0; }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding: 8px 16px 24px; font-size: 14px; }
footer a { padding: 14px 12px; color: var(--on-surface-variant); }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
p { margin: 0 0 16px; }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 600; }
input:not([type="checkbox"]) {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--on-surface-variant);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input:not([type="checkbox"]):focus-visible { outline-offset: -1px; }
input:has(+ .field-error) { border-color: var(--error); outline-color: var(--error); }
.button {
  display: block;
  width: 100%;
  margin-top: 12px;
  padding: 12px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.neutral { background: var(--surface-variant); box-shadow: inset 0 0 0 1px var(--outline); color: var(--on-surface); }
.button.danger { background: var(--error); color: var(--surface); }
.stores { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.stores .button { flex: 1; margin: 0; padding: 9px 4px; background: var(--on-surface); color: var(--surface); line-height: 1.25; white-space: nowrap; }
.stores small { display: block; font-size: 12px; font-weight: 400; }
.footnote { margin: 16px 0 0; color: var(--on-surface-variant); font-size: 14px; }
.field-error { margin: 6px 0 0; color: var(--error); font-size: 14px; }
.muted { color: var(--on-surface-variant); }
.notice { padding: 12px 16px; border-radius: 10px; background: var(--primary-container); color: var(--on-primary-container); }
h1 + .notice { margin-top: 16px; }
.notice.error { background: var(--error-container); color: var(--error); }
