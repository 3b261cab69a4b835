/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* On a desktop, the preview keeps a phone's width. The transform makes modals stay inside it. */
@media (min-width: 600px) {
  html {
    background: #dfe5e9;
  }

  body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
  }
}
