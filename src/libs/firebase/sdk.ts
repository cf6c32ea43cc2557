// Everything that imports Firebase is exported here. Metro loads at launch whatever two lazy chunks have in common.
export * from "./account";
export { connect } from "./connect";
export { startSync, syncOnce } from "../sync/engine";
export { firestoreRemote } from "../sync/firestoreRemote";
