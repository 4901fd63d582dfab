@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f8fafc;
  color-scheme: light;
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #4f46e5;
  outline-offset: 2px;
}

:is(input:not([role='switch']), textarea):is(:focus-visible, :focus-within) {
  outline: 2px solid #4f46e5;
  outline-offset: -1px;
}
