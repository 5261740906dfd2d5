[data-platform='ios'] {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

[data-platform='android'] {
  --inset-top: 36px;
  --inset-bottom: 24px;
}

@media (max-width: 340px) {
  [data-platform] {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A covered screen is display: none, where FlashList measures zero and mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* FullWindowOverlay is a plain View on the web. */
div:has(> [data-testid='app-switcher-cover']) {
  position: fixed;
  inset: 0;
}

/* Phones draw neither permanent scroll bars nor a focus outline around text inputs. */
[data-platform] * {
  scrollbar-width: none;
}

[data-platform] :is(input, textarea) {
  outline: none;
}

/* react-native-web's Switch is smaller than a phone's, and its active thumb is teal. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    left: 0;
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: #fff !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 20px;
  }
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto 40px;
  height: var(--inset-top);
  display: flex;
  align-items: center;
  gap: 5px;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
  color: #fff;
  font:
    15px Inter_600SemiBold,
    system-ui,
    sans-serif;
}

.home-indicator {
  inset: auto 33% calc(var(--inset-bottom) / 2 - 8px);
  height: 5px;
  border-radius: 3px;
  background: #ddd;
}

.keyboard {
  position: fixed;
  z-index: 10000;
  inset: auto 0 0;
  box-sizing: border-box;
  display: grid;
  gap: 11px;
  padding: 48px 3px calc(var(--inset-bottom) * 2 + 6px);
  color-scheme: light dark;
  background: light-dark(#d1d4da, #2b2b2d);
  color: light-dark(#000, #fff);
}

.keyboard > div {
  display: flex;
  justify-content: center;
  gap: 6px;
}

.keyboard kbd {
  flex: 0 1 calc(10% - 5.4px);
  display: grid;
  place-items: center;
  border-radius: 5px;
  background: light-dark(#fff, #6b6b6d);
  font:
    18px Inter_400Regular,
    system-ui,
    sans-serif;
}

.keyboard kbd::before {
  content: attr(data-key);
}

.keyboard > :last-child kbd {
  flex: 1;
}

.keyboard > :last-child [data-key='space'] {
  flex: 2;
}
