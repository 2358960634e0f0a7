import { Router } from "express";
import { ApiError } from "../../common/api-error.js";
import { describeDatabaseError } from "../../config/database.js";

export function createHealthRouter(pool) {
  return Router().get("/health", async (_request, response) => {
    try {
      await pool.query("SELECT 1");
    } catch (error) {
      throw new ApiError("database_unavailable", { logDetail: describeDatabaseError(error) });
    }
    response.json({ status: "ok" });
  });
}
