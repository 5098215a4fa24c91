html,
body,
body > main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body > main {
  display: flex;
  flex-direction: column;
}
