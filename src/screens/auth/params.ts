import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { phone: string };
  Invitation: undefined;
  BusinessSetup: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;
