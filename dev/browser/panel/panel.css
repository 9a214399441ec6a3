:root {
  color-scheme: light dark;
  font:
    14px system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 16px;
  background: light-dark(#e4e6eb, #1c1e25);
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #000;
  border-radius: 36px;
}
aside {
  width: 340px;
}
h1 {
  font-size: 18px;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #8886;
  border-radius: 10px;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  width: 100%;
}
select {
  width: 190px;
}
button,
select {
  min-height: 30px;
  font: inherit;
}
button[aria-pressed='true'] {
  outline: 2px solid #e8b44a;
}
