.desk {
  flex: 1;
  display: flex;
  justify-content: safe center;
  gap: 28px;
  padding: 8px 20px 16px;
  overflow: auto;
  background: #d9dee7;
  color: #2d3748;
  font: 14px/1.5 Nunito-SemiBold;
}
.desk h2 {
  margin: 8px auto 8px 0;
  font: 17px Nunito-ExtraBold;
}
.desk a {
  color: #a61e4d;
}
.phone {
  display: flex;
  flex-direction: column;
}
.phone header {
  display: flex;
  align-items: baseline;
  gap: 14px;
  padding: 0 14px;
}
.phone iframe {
  flex: 1;
  width: 390px;
  min-height: 568px;
  max-height: 844px;
  border: 8px solid #2d3748;
  border-radius: 36px;
  background: #f8f9fa;
}
.desk aside {
  flex: 0 0 290px;
}
.desk aside * + h2 {
  margin-top: 24px;
}
.desk dd {
  margin: 2px 0 12px;
}
.desk code {
  padding: 2px 6px;
  border-radius: 6px;
  background: #fff;
  user-select: all;
}
.desk details {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #fff;
}
.desk pre {
  font: inherit;
  white-space: pre-wrap;
}
.clock {
  margin: 0;
}
.clock button {
  margin-left: 8px;
  padding: 4px 10px;
  border: 1px solid #a61e4d;
  border-radius: 8px;
  background: #fff;
  color: #a61e4d;
  font: inherit;
  cursor: pointer;
}
