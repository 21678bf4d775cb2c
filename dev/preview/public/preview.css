html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Inter stands in for the phone's system font. Icons name their font inline. */
body,
body *:not([style*='font-family']) {
  font-family: 'Inter Variable', 'Noto Sans CJK TC', sans-serif !important;
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none !important;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: 50px 0 26px !important;
}

@media (max-height: 700px) {
  body > div[style*='safe-area-inset'] {
    padding: 24px 0 0 !important;
  }
}

/* A phone keeps covered screens laid out. The web navigators collapse them, which would reset their sheets. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * A phone cannot scroll a view that only clips. A browser scrolls `hidden` to reveal a focused control, but never
 * `clip`. The `r-overflow` class is react-native-web's for `overflow: hidden`.
 */
#root .overflow-hidden,
#root [class*='r-overflow-1udh08x'],
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}
