// The practice plant's process model: a bottling line, its syrup room and its utilities. Each
// signal is a function of the seconds since the plant started.

function createWave(mean, amplitude, periodSeconds, noise = amplitude / 10) {
  return (seconds) =>
    mean +
    amplitude * Math.sin((2 * Math.PI * seconds) / periodSeconds) +
    noise * (2 * Math.random() - 1);
}

function createCounter(start, ratePerSecond, modulus = 1_000_000) {
  return (seconds) => Math.floor(start + seconds * ratePerSecond) % modulus;
}

function createRamp(from, to, periodSeconds) {
  return (seconds) => from + (to - from) * ((seconds / periodSeconds) % 1);
}

function createSequence(values, stepSeconds) {
  return (seconds) => values[Math.floor(seconds / stepSeconds) % values.length];
}

function defineSignal(tag, dataType, getValue, status = 'Good') {
  return { address: `ns=2;s=${tag}`, dataType, getValue, status };
}

export const SIGNALS = [
  // Counts the bottles of a batch of 1,800, so it stays under its high limit of 2,000.
  defineSignal('Line1.Units', 'UInt32', createCounter(1482, 2, 1800)),
  defineSignal('Line1.Filler.Speed', 'Float', createWave(120, 4, 45)),
  defineSignal('Line1.Filler.BowlPressure', 'Float', createWave(3.2, 0.2, 70)),
  // Above its high limit of 8 °C for 20 s of every minute. No noise, so that it crosses cleanly.
  defineSignal('Line1.Filler.ProductTemperature', 'Float', createWave(7, -2, 60, 0)),
  defineSignal('Line1.Filler.Running', 'Boolean', () => true),
  defineSignal('Line1.Filler.Product', 'String', () => 'Lemon soda 500 ml'),

  defineSignal('Line1.Capper.Head1.Torque', 'Float', createWave(1.9, 0.1, 17)),
  defineSignal('Line1.Capper.Head2.Torque', 'Float', createWave(2.05, 0.1, 23)),
  defineSignal('Line1.Capper.Head3.Torque', 'Float', createWave(1.7, 0.12, 29)),
  defineSignal('Line1.Capper.Head4.Torque', 'Float', createWave(1.95, 0.08, 19)),
  defineSignal('Line1.Capper.HopperLevel', 'Float', createRamp(92, 30, 420)),

  defineSignal('Line1.Inspection.Passed', 'UInt32', createCounter(21_340, 1.96)),
  defineSignal('Line1.Inspection.Underfilled', 'UInt32', createCounter(212, 0.02)),
  defineSignal('Line1.Inspection.CapFaults', 'UInt32', createCounter(131, 0.012)),
  defineSignal('Line1.Inspection.LabelFaults', 'UInt32', createCounter(74, 0.008)),

  defineSignal(
    'Syrup.Blend.Step',
    'String',
    createSequence(['Dosing', 'Mixing', 'Sampling', 'Transfer'], 45),
  ),
  defineSignal('Syrup.Blend.TankLevel', 'Float', createWave(58, 25, 180, 0.2)),
  defineSignal('Syrup.Blend.WaterFlow', 'Float', createWave(52, 3, 40)),
  defineSignal(
    'Syrup.Blend.Brix',
    'Float',
    createWave(10.6, 0.2, 90),
    'UncertainSensorNotAccurate',
  ),

  defineSignal('Utilities.Compressor.Pressure', 'Float', createWave(7.1, 0.4, 50)),
  defineSignal('Utilities.Compressor.MotorCurrent', 'Float', createWave(61, 6, 50)),
  defineSignal('Utilities.Compressor.RunHours', 'Double', (seconds) => 18_204.6 + seconds / 3600),
  defineSignal('Utilities.Compressor.DewPoint', 'Float', () => 0, 'BadSensorFailure'),
];
