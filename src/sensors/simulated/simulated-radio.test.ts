import { fakeTimeClock } from '@test/native/phone';
import { describeRadioContract } from '@test/radio-contract';
import { SimulatedRadio } from './simulated-radio';

describeRadioContract((devices) => {
    jest.useFakeTimers();
    const radio = new SimulatedRadio(fakeTimeClock, devices);
    return { radio, setPower: (isOn) => radio.setState(isOn ? 'on' : 'off') };
});
