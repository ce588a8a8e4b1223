body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #dae3e8;
  color: #12212a;
  font: 14px/1.4 Roboto-Regular;
}

.phone {
  width: 390px;
  height: min(844px, 100dvh - 52px);
  border: 10px solid #12212a;
  border-radius: 32px;
}

#controls {
  box-sizing: border-box;
  width: 380px;
  max-height: calc(100dvh - 32px);
  overflow: auto;
  padding: 4px 20px 20px;
  border-radius: 16px;
  background: white;
}

h2 {
  margin: 16px 0 8px;
  font: 600 16px RobotoSlab-SemiBold;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  margin: 8px 0;
}

button,
select {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #d3e9f4;
  color: #06303f;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button.press {
  background: #ba1a1a;
  color: white;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  padding: 6px 0;
  border-top: 1px solid #dae3e8;
}

p,
time,
pre {
  color: #4a5c66;
}

pre {
  margin: 2px 0 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  max-height: 7em;
  overflow: auto;
}

/* In a window the size of a phone, the app fills it and the panel comes below. */
@media (max-width: 480px) {
  body {
    padding: 0;
  }
  .phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
