// react-native-web presses only buttons with the space bar. Chips, choices and tabs need it too.
addEventListener(
  'keydown',
  event => {
    const { key, target } = event;
    if (key !== ' ' || !(target instanceof HTMLDivElement)) return;
    if (!['checkbox', 'radio', 'tab'].includes(target.role ?? '')) return;
    event.preventDefault();
    target.click();
  },
  { capture: true },
);
