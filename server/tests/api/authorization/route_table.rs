use Access::*;

pub const ROUTES: &[(&str, Access)] = &[
    ("GET /health", Public),
    ("GET /accept-invitation", Public),
    ("GET /reset-password", Public),
    ("POST /auth/sign-in", Public),
    ("POST /auth/refresh", Public),
    ("POST /auth/sign-out", Public),
    ("POST /auth/password-reset", Public),
    ("POST /auth/password-reset/confirm", Public),
    ("POST /invitations/accept", Public),
    ("GET /invitations", AnyAdmin),
    ("POST /invitations", AnyAdmin),
    ("POST /invitations/{id}/resend", OwningAdmin),
    ("DELETE /invitations/{id}", OwningAdmin),
    ("GET /users", AnyAdmin),
    ("PATCH /users/{id}", OwningAdmin),
    ("GET /packs", AnyAdmin),
    ("POST /packs", AnyAdmin),
    ("GET /packs/{id}", PackReader),
    ("PUT /packs/{id}", OwningAdmin),
    ("POST /packs/{id}/publish", OwningAdmin),
    ("GET /projects", AnyUser),
    ("POST /projects", ProjectCreator),
    ("PATCH /projects/{id}", ProjectAdmin),
    ("POST /projects/{id}/pack-version", ProjectMember),
    ("GET /projects/{id}/history", ProjectMember),
    ("POST /sync/push", ProjectMember),
    ("GET /sync/pull", ProjectMember),
    // Only the handshake is public. The first message authenticates, which `sync::live` tests.
    ("GET /sync/live", Public),
    ("POST /photos", ProjectMember),
    ("GET /photos/{id}", ProjectMember),
];

#[derive(Clone, Copy)]
pub enum Caller {
    Anonymous,
    NonMember,
    Member,
    ForeignAdmin,
    Admin,
}

#[derive(Clone, Copy, PartialEq)]
pub enum Access {
    Public,
    AnyUser,
    /// The project's members and its organisation's admins.
    ProjectMember,
    /// The members of a project that uses the pack, and its organisation's admins.
    PackReader,
    /// Any admin, who acts on their own organisation.
    AnyAdmin,
    /// The admins of the organisation that owns the resource.
    OwningAdmin,
    /// The admins of the organisation that owns the project.
    ProjectAdmin,
    /// The admins of the organisation that owns the pack named in the body.
    ProjectCreator,
}

impl Access {
    /// Returns the status and error code that refuse `caller`, or `None` if they are admitted.
    pub fn get_expected_error(self, caller: Caller) -> Option<(u16, &'static str)> {
        match (self, caller) {
            (Public, _) | (_, Caller::Admin) => None,
            (_, Caller::Anonymous) => Some((401, "unauthenticated")),
            (AnyUser, _) | (ProjectMember | PackReader, Caller::Member) => None,
            (ProjectMember, _) => Some((403, "project_forbidden")),
            (PackReader, _) => Some((404, "not_found")),
            (_, Caller::NonMember | Caller::Member) => Some((403, "admin_required")),
            (AnyAdmin, Caller::ForeignAdmin) => None,
            (OwningAdmin, Caller::ForeignAdmin) => Some((404, "not_found")),
            (ProjectAdmin, Caller::ForeignAdmin) => Some((403, "project_forbidden")),
            (ProjectCreator, Caller::ForeignAdmin) => Some((409, "pack_not_published")),
        }
    }
}
