import { account } from './account';
import { ai } from './ai';
import { beats } from './beats';
import { billing } from './billing';
import { common } from './common';
import { editor } from './editor';
import { history } from './history';
import { languages } from './languages';
import { library } from './library';
import { memos } from './memos';
import { storage } from './storage';
import { sync } from './sync';
import { tools } from './tools';
import { transfer } from './transfer';

export const en = {
  account,
  ai,
  beats,
  billing,
  common,
  editor,
  history,
  languages,
  library,
  memos,
  storage,
  sync,
  tools,
  transfer,
};
