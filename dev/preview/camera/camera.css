.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: radial-gradient(ellipse at center, #465047, #171c18 80%);
  color: #eef3ee;
  color-scheme: dark;
}

.camera[data-torch="on"] {
  background: radial-gradient(ellipse at center, #6b746a, #2a312b 80%);
}

.camera-input {
  display: grid;
  gap: 8px;
  font: 12px Inter-Medium;
  text-align: center;
}

.camera-input > :is(input, label) {
  position: relative;
  box-sizing: border-box;
  width: 152px;
  padding: 9px 4px;
  border: 0;
  border-radius: 10px;
  background: #1a201b;
  font: inherit;
  text-align: center;
}

.camera-input ::placeholder {
  color: #9ca89e;
}

.camera-input [type="file"] {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
