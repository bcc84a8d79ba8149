/* On a phone, a multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, the caret shows the focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's switch has its thumb inside the track, in one colour. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  position: absolute;
  top: 3px;
  left: 3px;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background: light-dark(#fff, #1c201e) !important;
  color-scheme: light dark;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 23px;
}

.failure-switch {
  position: fixed;
  top: 2px;
  left: 50%;
  z-index: 10000;
  transform: translateX(-50%);
}
