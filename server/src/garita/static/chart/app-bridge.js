// Messages to and from the app. Their types are in lib/markets/chart/chart-messages.ts.

export function postToApp(message) {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

export function listenToApp(handleMessage) {
  // iOS dispatches the event on window and Android on document; capturing receives both.
  window.addEventListener('message', (event) => handleMessage(JSON.parse(event.data)), true);
}
