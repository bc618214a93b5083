/* A browser scrolls a hidden overflow to reveal a focused input, which displaces an opening sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* React Native Web draws a small switch with a teal thumb. This gives it a phone's shape. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 15px !important;
}
div:has(+ input[role='switch']) {
  width: 26px !important;
  height: 26px !important;
  margin-left: 2px !important;
  background-color: white !important;
}
div:has(+ input[role='switch']:checked) {
  margin-left: -28px !important;
}
