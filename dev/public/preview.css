html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#d6d3d1, #292524);
}

/* The transform makes the body the containing block of the app's fixed-position modals. */
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* On a phone a covered screen keeps its layout. With none, its list would measure rows as 0 high. */
[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: it overrides the navigator's inline style. */
  display: flex !important;
  content-visibility: hidden;
}

/* A phone draws no scroll bar track, and the app draws its own focus border on inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  field-sizing: content;
}

@media (min-width: 520px) {
  html {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: max(16px, 50vh - 422px) auto 0;
  }

  html > body {
    border-radius: 28px;
    box-shadow: 0 16px 48px rgb(28 25 23 / 24%);
  }
}

.alert {
  width: 280px;
  padding: 20px 0 0;
  margin: auto;
  font-family: Outfit_400Regular, ZenKakuGothicNew_500Medium, sans-serif;
  color: light-dark(#1c1917, #fafaf9);
  text-align: center;
  overflow-wrap: anywhere;
  background: light-dark(#ffffff, #292524);
  border-radius: 18px;
}

.alert::backdrop {
  background: rgb(12 10 9 / 45%);
}

.alert h2 {
  padding: 0 20px;
  font-family: Outfit_600SemiBold, ZenKakuGothicNew_700Bold, sans-serif;
  font-size: 17px;
}

.alert p {
  padding: 4px 20px 18px;
  font-size: 14px;
}

.alert button {
  display: block;
  width: 100%;
  min-height: 46px;
  color: light-dark(#1d5fc2, #8ab8ff);
  outline-offset: -4px;
  border-top: 1px solid light-dark(#e7e5e4, #44403c);
}

.alert button.destructive {
  color: light-dark(#b91c1c, #fca5a5);
}
