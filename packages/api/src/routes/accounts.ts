import { deleteAccount, editProfile, getAccount } from "../services/accounts";
import {
  changePassword,
  recover,
  replaceRecoveryCode,
  signIn,
  signUp,
} from "../services/credentials";
import { exportAccount } from "../services/export";
import { revokeToken } from "../services/tokens";
import type { Bind } from "./bind";

export function accountRoutes(bind: Bind): void {
  bind("signUp", (visitor, { body }) => signUp(visitor, body));
  bind("signIn", (visitor, { body }) => signIn(visitor, body));
  bind("recover", (visitor, { body }) => recover(visitor, body));
  bind("signOut", revokeToken);
  bind("changePassword", (me, { body }) => changePassword(me, body));
  bind("replaceRecoveryCode", (me, { body }) => replaceRecoveryCode(me, body));
  bind("getAccount", getAccount);
  bind("editProfile", (me, { body }) => editProfile(me, body.displayName));
  bind("deleteAccount", deleteAccount);
  bind("exportAccount", (me, { query }) => exportAccount(me, query.tracks === "whole"));
}
