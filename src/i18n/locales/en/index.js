export { default as account } from './account.json';
export { default as auth } from './auth.json';
export { default as clients } from './clients.json';
export { default as clock } from './clock.json';
export { default as common } from './common.json';
export { default as sync } from './sync.json';
export { default as team } from './team.json';
export { default as workOrders } from './workOrders.json';
