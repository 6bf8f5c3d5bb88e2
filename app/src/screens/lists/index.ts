import type {Screens} from '../../navigation/params';
import type {ListParams} from './params';

export const listScreens: Screens<ListParams> = {Lists: {title: 'Lists', component: () => null}};
