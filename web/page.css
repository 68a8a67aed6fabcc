@font-face {
  font-family: Lato;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/lato/700Bold/Lato_700Bold.ttf');
}

@font-face {
  font-family: Lato;
  font-weight: 900;
  font-display: swap;
  src: url('@expo-google-fonts/lato/900Black/Lato_900Black.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}
