export const AccountRows = () => null;
export const SignInForm = (_props: { onDone: () => void }) => null;
