import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface ScriptParams {
  scriptId: string;
}

export type RouteParams = {
  SignIn: undefined;
  Library: undefined;
  /** `offset` moves the caret there and scrolls it into view. */
  Editor: ScriptParams & { offset?: number };
  TitlePage: ScriptParams;
  Statistics: ScriptParams;
  History: ScriptParams;
  BeatBoard: ScriptParams;
  Export: ScriptParams;
  Conflict: ScriptParams;
  RecentlyDeleted: undefined;
  Account: undefined;
  Upgrade: undefined;
  Appearance: undefined;
  Languages: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
