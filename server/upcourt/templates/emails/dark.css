:root { color-scheme: light dark; }

/* !important overrides the inline light theme. */
@media (prefers-color-scheme: dark) {
  .page { background: #0c120e !important; color: #f1f5f2 !important; }
  .card { border-color: #2a352e !important; background: #161e19 !important; color: #f1f5f2 !important; }
  .event { border-color: #2a352e !important; border-left-color: #5fd98a !important; }
  .code { background: #16301f !important; color: #b9f8cf !important; }
  .primary { background: #5fd98a !important; color: #04210f !important; }
  .neutral { background: #2a352e !important; color: #f1f5f2 !important; }
  .link { color: #5fd98a !important; }
  .muted { color: #a5b3aa !important; }
}
