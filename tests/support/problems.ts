import { attempt } from "@/lib/engine/basics/refusal";

/** What a change was refused for; undefined if it was allowed. */
export const problemOf = (change) => attempt(change).refusal?.problem;
