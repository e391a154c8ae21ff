import { unwrapResponse, type ApiClient } from "@rockhead/api-client";
import { createNodeApiClient, signIn, type Account } from "@rockhead/dev/node/api/accounts";

import {
  createTestOrganization,
  createUniqueEmail,
  type TestOrganization,
} from "../../support/server";
import { describeContract, getFailure } from "./describe-contract";

describeContract((getServer) => {
  let organization: TestOrganization;
  let admin: Account;
  let anonymousApi: ApiClient;

  beforeEach(async () => {
    organization = await createTestOrganization(getServer());
    admin = organization.admin;
    anonymousApi = createNodeApiClient(getServer().url);
  });

  test("sign-in returns the user, whatever the case of the e-mail address", async () => {
    const { user } = await signIn(getServer(), { ...admin, email: admin.email.toUpperCase() });

    expect(user).toEqual({
      id: admin.user.id,
      orgId: admin.user.orgId,
      orgName: "Test Drilling",
      email: admin.email,
      displayName: "Alex Morgan",
      role: "admin",
      isActive: true,
    });
  });

  test("a wrong password is refused", async () => {
    const request = anonymousApi.POST("/auth/sign-in", {
      body: { email: admin.email, password: "wrong-password" },
    });

    expect(await getFailure(request)).toBe("401 invalid_credentials");
  });

  test.each(["{", "{}", "null"])("the malformed body %s is refused", async (text) => {
    const request = anonymousApi.POST("/auth/sign-in", { body: admin, bodySerializer: () => text });

    expect(await getFailure(request)).toBe("400 invalid_request");
  });

  test("a request without an access token is refused", async () => {
    expect(await getFailure(anonymousApi.GET("/projects"))).toBe("401 unauthenticated");
  });

  test("a refresh token yields a valid access token", async () => {
    const body = { refreshToken: admin.refreshToken };

    const { accessToken } = await unwrapResponse(anonymousApi.POST("/auth/refresh", { body }));

    const api = createNodeApiClient(getServer().url, accessToken);
    expect(await unwrapResponse(api.GET("/projects"))).toEqual([]);
  });

  test("sign-out revokes the refresh token", async () => {
    const body = { refreshToken: admin.refreshToken };

    await unwrapResponse(anonymousApi.POST("/auth/sign-out", { body }));

    expect(await getFailure(anonymousApi.POST("/auth/refresh", { body }))).toBe(
      "401 unauthenticated",
    );
  });

  test("a mailed reset code sets a new password", async () => {
    await resetPassword("dense-brown-gravel");

    const { user } = await signIn(getServer(), { ...admin, password: "dense-brown-gravel" });
    expect(user).toEqual(admin.user);
  });

  test("a password reset revokes earlier access tokens", async () => {
    await resetPassword("dense-brown-gravel");

    expect(await getFailure(admin.api.GET("/projects"))).toBe("401 unauthenticated");
  });

  test("a reset request does not reveal that an address is unknown", async () => {
    const { response } = await anonymousApi.POST("/auth/password-reset", {
      body: { email: createUniqueEmail() },
    });

    expect(response.status).toBe(204);
  });

  async function resetPassword(password: string): Promise<void> {
    await unwrapResponse(
      anonymousApi.POST("/auth/password-reset", { body: { email: admin.email } }),
    );
    const code = await organization.takeMailedCode(admin.email);
    await unwrapResponse(
      anonymousApi.POST("/auth/password-reset/confirm", { body: { code, password } }),
    );
  }
});
