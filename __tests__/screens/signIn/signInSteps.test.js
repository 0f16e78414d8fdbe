import { CodePurpose, getPreviousStep, SignInStep } from '../../../screens/signIn/signInSteps';

const { PASSWORD, CREATE_ACCOUNT, REQUEST_CODE, ENTER_CODE, NEW_PASSWORD } = SignInStep;
const { RESET_PASSWORD, VERIFY_EMAIL } = CodePurpose;

test.each([
  [{ name: PASSWORD }, null],
  [{ name: CREATE_ACCOUNT }, { name: PASSWORD }],
  [{ name: REQUEST_CODE, purpose: RESET_PASSWORD }, { name: PASSWORD }],
  [{ name: REQUEST_CODE, purpose: VERIFY_EMAIL }, null],
  [
    { name: ENTER_CODE, purpose: RESET_PASSWORD },
    { name: REQUEST_CODE, purpose: RESET_PASSWORD },
  ],
  [{ name: NEW_PASSWORD }, null],
])('the step before %j is %j', (step, expectedStep) => {
  expect(getPreviousStep(step)).toEqual(expectedStep);
});
