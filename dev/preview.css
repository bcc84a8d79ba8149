/* On a phone, a multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, the caret shows the focus. */
input:focus,
textarea:focus {
  outline: none;
}

.failure-switch {
  position: fixed;
  top: 2px;
  left: 50%;
  z-index: 10000;
  transform: translateX(-50%);
}
