export { SetpointStepper } from './SetpointStepper';
export { StepButton } from './StepButton';
