#root {
  align-items: center;
  justify-content: center;
  background: #dfe5ec;
  color: #181b1f;
  font-family: Lato, sans-serif;
}

.device {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.panel {
  display: none;
  flex: none;
  box-sizing: border-box;
  width: 236px;
  max-height: 100%;
  padding: 16px;
  overflow: auto;
  font-size: 13px;

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 10px;
    margin: 0 0 14px;
    padding: 4px 0 0;
    border: 0;
  }

  legend {
    padding: 0;
    font-weight: 900;
  }

  label {
    display: flex;
    align-items: center;
    gap: 4px;
  }

  input {
    margin: 0;
    accent-color: #0066b2;
  }

  button {
    display: flex;
    justify-content: space-between;
    width: 100%;
    padding: 10px 12px;
    border: 0;
    border-radius: 10px;
    background: #fff;
    font: inherit;
    cursor: pointer;
  }
}

@media (width >= 880px) {
  .panel {
    display: block;
  }

  .device.phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #181b1f,
      0 24px 60px #1018283d;

    + .panel {
      position: absolute;
      left: calc(50% + 210px);
    }
  }
}

.banner {
  position: absolute;
  inset: 8px 8px auto;
  display: flex;
  max-width: 374px;
  margin: auto;
  border-radius: 18px;
  background: #2b2f36;
  box-shadow: 0 8px 24px #1018283d;

  button {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px 16px;
    border: 0;
    background: none;
    color: #fff;
    font: inherit;
    font-size: 14px;
    text-align: left;
    cursor: pointer;

    &:first-child {
      flex: 1;
    }
  }

  strong {
    display: block;
    font-weight: 900;
  }
}
