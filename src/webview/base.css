/* The app sets the custom properties from its theme. */
* {
  box-sizing: border-box;
}
html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
body {
  margin: 0;
}
main {
  position: fixed;
  inset: 0;
  overflow: auto;
  padding: var(--topInset) 0 var(--bottomInset);
  touch-action: pan-x pan-y;
}
