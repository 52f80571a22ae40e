// The colors are those of LOOK.md.
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #F6F1E6; --surface: #FFFDF8; --pressed: #EAE3D2; --border: #DDD4C0; --control-border: #8B8777;
  --text: #14213D; --text-secondary: #535D75; --primary: #14213D; --on-primary: #FFFDF8;
  --accent: #80590F; --accent-surface: #F7ECD0; --danger: #AE2A22; --danger-surface: #FAE6E1; --success-surface: #E0F0E4;
  --serif: 'Hiragino Mincho ProN', 'Yu Mincho', 'Noto Serif CJK JP', serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0C1424; --surface: #151F36; --pressed: #243050; --border: #2B3652; --control-border: #6B7694;
    --text: #F1ECE0; --text-secondary: #A9B1C5; --primary: #E9E2D0; --on-primary: #14213D;
    --accent: #D9B064; --accent-surface: #2F2C2A; --danger: #FF9C92; --danger-surface: #3D1F26; --success-surface: #15342D;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.6 -apple-system, 'Hiragino Sans', 'Noto Sans CJK JP', 'Yu Gothic', sans-serif;
}
main { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; }
a { color: var(--accent); }
img, svg { max-width: 100%; height: auto; }
h1 { margin: .25rem 0; font: 600 1.375rem/1.45 var(--serif); word-break: keep-all; text-wrap: balance; }
h2 { display: flex; align-items: center; gap: .75rem; margin: 1.75rem 0 .5rem; color: var(--accent); font-size: .875rem; letter-spacing: .06em; }
h2::after { content: ''; flex: 1; border-top: 1px solid; }
.site-header { display: flex; align-items: center; justify-content: space-between; gap: 1rem; min-height: 3rem; padding: 0 1rem; background: #14213D; color: #FBF6EA; }
.site-header span { font-family: var(--serif); font-weight: 600; }
.site-header a { padding: .7rem 0; color: #D9B064; font-size: .875rem; }
.masthead { margin-bottom: 1rem; padding: .5rem 0 1rem; border-bottom: 3px double var(--accent); text-align: center; }
.masthead p, .list p { margin: .15rem 0; }
.overline { color: var(--accent); font-size: .8125rem; font-weight: 700; }
.caption { color: var(--text-secondary); font-size: .8125rem; }
.multiline { white-space: pre-line; }
.list { margin: 0 -1rem; padding: 0; list-style: none; }
.list > li { padding: .75rem 1rem; border-bottom: 1px solid var(--border); background: var(--surface); }
.notice { padding: .75rem; border-radius: 6px; background: var(--accent-surface); }
.notice.danger { background: var(--danger-surface); }
.notice.success { background: var(--success-surface); }
.field { display: block; margin: 1rem 0; padding: 0; border: 0; font-size: .875rem; font-weight: 700; }
.field-error { color: var(--danger); font-size: .8125rem; font-weight: 400; }
input:not([type=radio], [type=checkbox]), select, textarea {
  display: block; width: 100%; min-height: 3rem; margin-top: .25rem; padding: .5rem .75rem; border: 1px solid var(--control-border);
  border-radius: 6px; background: var(--surface); color: inherit; font: inherit; font-size: 1rem; font-weight: 400;
}
.button {
  display: block; width: 100%; margin: .75rem 0; padding: .7rem 1rem; border: 1px solid var(--primary); border-radius: 6px;
  background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none;
}
.button:active { opacity: .5; }
.button.secondary { border-color: var(--control-border); background: var(--surface); color: var(--text); }
.button.destructive { border-color: var(--danger); background: none; color: var(--danger); }
`;
