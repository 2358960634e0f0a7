import { createContext, useContext, useMemo } from "react";

export const DatabaseContext = createContext(null);

export function useDatabase() {
  return useContext(DatabaseContext);
}

/** Returns `query(database, ...parameters)`, and runs it again only when a parameter's JSON changes. */
export function usePackQuery(query, ...parameters) {
  const database = useDatabase();
  const parametersJson = JSON.stringify(parameters);
  return useMemo(
    () => query(database, ...JSON.parse(parametersJson)),
    [query, database, parametersJson],
  );
}
