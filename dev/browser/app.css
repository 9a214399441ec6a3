@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf');
}
@font-face {
  font-family: 'Geist-Regular';
  src: url('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf');
}
@font-face {
  font-family: 'Geist-Medium';
  src: url('@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf');
}
@font-face {
  font-family: 'Geist-SemiBold';
  src: url('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf');
}
@font-face {
  font-family: 'GeistMono-Medium';
  src: url('@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

dialog {
  border: 0;
  border-radius: 16px;
  font: 15px 'Geist-Regular';
  color-scheme: light dark;
}

dialog form {
  display: grid;
  gap: 8px;
}

dialog button {
  min-height: 44px;
  padding: 0 16px;
  font: inherit;
}

/* A covered screen keeps its layout, as on a phone. With zero-height rows FlashList mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
