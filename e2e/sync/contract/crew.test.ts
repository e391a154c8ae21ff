import { unwrapResponse, type ApiClient } from "@rockhead/api-client";
import { createNodeApiClient } from "@rockhead/dev/node/api/accounts";

import {
  createTestOrganization,
  createUniqueEmail,
  type TestOrganization,
} from "../../support/server";
import { describeContract, getFailure } from "./describe-contract";

describeContract((getServer) => {
  let organization: TestOrganization;
  let api: ApiClient;

  beforeEach(async () => {
    organization = await createTestOrganization(getServer());
    api = organization.admin.api;
  });

  test("an invited user joins with the invitation's role and projects", async () => {
    const projectIds = [(await organization.createProject()).id];

    const { user } = await organization.addMember("driller", { projectIds });

    expect(await unwrapResponse(api.GET("/users"))).toContainEqual({
      ...user,
      role: "driller",
      projectIds,
    });
  });

  test("only invitations that are not yet accepted are listed", async () => {
    await organization.addMember("engineer");
    const { email } = await inviteDriller();

    expect(await unwrapResponse(api.GET("/invitations"))).toMatchObject([
      { email, role: "driller" },
    ]);
  });

  test("an invitation code works once", async () => {
    const { code } = await inviteDriller();
    await unwrapResponse(acceptInvitation(code));

    expect(await getFailure(acceptInvitation(code))).toBe("400 invalid_code");
  });

  test("a code is accepted in lower case without its hyphens", async () => {
    const { code, email } = await inviteDriller();

    const { user } = await unwrapResponse(acceptInvitation(code.toLowerCase().replaceAll("-", "")));

    expect(user.email).toBe(email);
  });

  test("a short password is refused", async () => {
    const { code } = await inviteDriller();

    expect(await getFailure(acceptInvitation(code, "short"))).toBe("400 weak_password");
  });

  test("a deleted invitation cannot be accepted", async () => {
    const { id, code } = await inviteDriller();

    await unwrapResponse(api.DELETE("/invitations/{id}", { params: { path: { id } } }));

    expect(await getFailure(acceptInvitation(code))).toBe("400 invalid_code");
  });

  test("resending an invitation mails a valid code", async () => {
    const { id, email } = await inviteDriller();

    await unwrapResponse(api.POST("/invitations/{id}/resend", { params: { path: { id } } }));

    const { user } = await unwrapResponse(
      acceptInvitation(await organization.takeMailedCode(email)),
    );
    expect(user.email).toBe(email);
  });

  test("inviting an address again replaces its invitation", async () => {
    const { email } = await inviteDriller();

    await unwrapResponse(api.POST("/invitations", { body: { email, role: "engineer" } }));

    expect(await unwrapResponse(api.GET("/invitations"))).toMatchObject([
      { email, role: "engineer" },
    ]);
  });

  test("an address that has an account cannot be invited", async () => {
    const { email } = organization.admin;

    const request = api.POST("/invitations", { body: { email, role: "driller", projectIds: [] } });

    expect(await getFailure(request)).toBe("409 email_in_use");
  });

  test("only an admin lists users", async () => {
    const engineer = await organization.addMember("engineer");

    expect(await getFailure(engineer.api.GET("/users"))).toBe("403 admin_required");
  });

  test("deactivation revokes a user's access token", async () => {
    const driller = await organization.addMember("driller");

    await unwrapResponse(deactivateUser(driller.user.id));

    expect(await getFailure(driller.api.GET("/projects"))).toBe("401 unauthenticated");
  });

  test("the last admin cannot be deactivated", async () => {
    expect(await getFailure(deactivateUser(organization.admin.user.id))).toBe("409 last_admin");
  });

  async function inviteDriller() {
    const email = createUniqueEmail();
    const { id } = await unwrapResponse(
      api.POST("/invitations", { body: { email, role: "driller", projectIds: [] } }),
    );
    return { id, email, code: await organization.takeMailedCode(email) };
  }

  function acceptInvitation(code: string, password = "firm-brown-clay") {
    const body = { code, password, displayName: "Sam Reid" };
    return createNodeApiClient(getServer().url).POST("/invitations/accept", { body });
  }

  function deactivateUser(id: string) {
    return api.PATCH("/users/{id}", { params: { path: { id } }, body: { isActive: false } });
  }
});
