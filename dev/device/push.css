.shade {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  max-width: 420px;
  margin: auto;
}
.shade > div {
  display: flex;
  border-radius: 20px;
  background: white url('../../client/assets/drawings/foal-head.svg') 12px /
    40px no-repeat;
  box-shadow: 0 6px 24px rgb(45 55 72 / 35%);
}
.shade button {
  min-width: 48px;
  border: 0;
  background: none;
  color: #2d3748;
  font: 24px Nunito-SemiBold;
  cursor: pointer;
}
.shade button:first-child {
  flex: 1;
  padding: 12px 0 12px 62px;
  font-size: 14px;
  text-align: left;
}
.shade strong {
  display: block;
  font: 16px Nunito-ExtraBold;
}
