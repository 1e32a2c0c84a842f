// Runs a one-off test, and gives its result only while the tested inputs are unchanged.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';

/** `inputs` lists the form values that the result depends on. */
export function useTestResult(inputs) {
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState();

  async function runTest(getResult) {
    Keyboard.dismiss();
    setIsTesting(true);
    setLastTest(undefined);
    try {
      setLastTest({ inputs, result: await getResult() });
    } finally {
      setIsTesting(false);
    }
  }

  const result = shallowEqual(lastTest?.inputs, inputs) ? lastTest.result : undefined;
  return { isTesting, result, runTest };
}
