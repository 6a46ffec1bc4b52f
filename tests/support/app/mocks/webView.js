import { createElement, useImperativeHandle } from 'react';
import { phone } from '../phone';

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: (data) => phone.webViewMessages.push(JSON.parse(data)) }));
  return createElement('WebView', props);
}
