.preview {
  display: flex;
  flex: 1;
  min-height: 0;
  align-items: center;
  justify-content: center;
  background: #6f7276;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 430px;
  height: 100%;
  overflow: hidden;
}
/* As a flex container, a scroll view makes Chromium lay out all of its content for any text change. */
[data-testid='screen-content'] {
  display: block;
}
.system-card {
  box-sizing: border-box;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  color: #1a1d21;
  box-shadow: 0 4px 16px #0005;
}
.system-card h2 {
  margin: 0 0 4px;
  font-size: 18px;
}
.system-card :is(button, input) {
  min-height: 32px;
  font: inherit;
}
.control-panel {
  position: absolute;
  left: calc(50% + 219px);
  width: min(340px, 50% - 235px);
  max-height: calc(100% - 32px);
  overflow: auto;
  font-size: 14px;
}
.control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 4px 0 0;
  border: 0;
}
.control-panel legend {
  padding: 0;
  font-weight: 600;
}
.system-card label {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
}
.banners {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}
.banner {
  display: flex;
  justify-content: space-between;
  padding: 8px;
}
.banner button {
  min-width: 48px;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}
.banner button:first-child {
  display: grid;
  text-align: left;
}
.sheet {
  position: absolute;
  inset: 24px 0 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.sheet button {
  min-height: 48px;
}
.sheet iframe {
  flex: 1;
  border: 1px solid #d6d2c9;
  zoom: 0.45;
}

@media (min-width: 900px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
  }
}
