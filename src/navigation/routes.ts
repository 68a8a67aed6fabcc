import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { caseFilterSchema, type CaseFilter } from '../../domain/schemas/caseFilter';
import type { ItemKind } from '../../domain/schemas/item';
import type { PhotoSource } from '../../domain/schemas/photo';
import type { Picture } from '../device/camera';

export type TabRoutes = {
  Cases: CaseFilter | undefined;
  Overview: undefined;
  Staff: undefined;
  Notifications: undefined;
  Profile: undefined;
};

type OfCase<Params = unknown> = { caseId: string } & Params;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The filter is that of the list which stands beside the case at a desk. */
  Case: OfCase<CaseFilter>;
  NewCase: undefined;
  EditCase: OfCase;
  Item: OfCase<{ itemId?: string; kind?: ItemKind }>;
  NewPhoto: OfCase<Picture & { source: PhotoSource; takenAt: string }>;
  MarkPhoto: OfCase<{ photoId: string }>;
  Photo: OfCase<{ photoId: string }>;
  Findings: OfCase;
  SignOff: OfCase;
  NewStaff: undefined;
  EditStaff: { userId: string };
  Import: undefined;
  Company: undefined;
  Password: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The list's filter in a route's params, which a mistyped URL may have filled with anything. */
export const filterIn = (params: unknown): CaseFilter =>
  caseFilterSchema.safeParse(params).data ?? {};

/** Works from any screen, and from the panes beside them at a desk. */
export function useGoTo() {
  const { dispatch } = useNavigation();
  return useMemo(
    () => ({
      screen: <Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) =>
        dispatch(CommonActions.navigate(name, params)),
      tab: <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) =>
        dispatch(StackActions.popTo('Tabs', { screen, params })),
      /** A step that Back undoes, even when another case is already open. */
      anotherCase: (params: StackRoutes['Case']) => dispatch(StackActions.push('Case', params)),
    }),
    [dispatch],
  );
}
