@import './base.css';

main {
  display: flex;
}
/* Automatic margins center a document that is shorter than the screen. */
article {
  flex: none;
  width: 100%;
  margin: auto 0;
  padding: 0 8px;
}
section {
  position: relative;
  overflow: hidden;
  background: white;
}
section + section {
  margin-top: 8px;
}
canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* pdf.js positions the text through these custom properties. */
.text-layer {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  inset: 0;
  line-height: 1;
  transform-origin: 0 0;
}
.text-layer[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}
.text-layer[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}
.text-layer[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
.text-layer :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  transform-origin: 0 0;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size, 1)));
}
.text-layer ::selection {
  background: rgb(245 184 0 / 35%);
}
