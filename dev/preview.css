/* A browser scrolls a hidden overflow to reveal a focused input, which displaces an opening sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}
