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

/* Phones draw neither permanent scroll bars nor a focus outline around text inputs. */
[data-platform] * {
  scrollbar-width: none;
}

[data-platform] :is(input, textarea) {
  outline: none;
}

/* react-native-web paints the thumb of an active Switch teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background: #fff !important;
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
