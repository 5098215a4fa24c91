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
.contents {
  overflow: auto;
  font: 16px/2 Nunito-SemiBold;
}
.contents a {
  margin-left: 12px;
}
/* Matches a native multiline TextInput, whose height follows its content. */
textarea {
  field-sizing: content;
}
