import { Stack } from '../stack';

export const roundScreens = <Stack.Group>{null}</Stack.Group>;
