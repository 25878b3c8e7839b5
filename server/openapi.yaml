openapi: 3.0.3
info:
  title: Wardline API
  version: 1.0.0
  description: |
    Every operation takes a bearer session token unless its `security` is empty.
    Ids are UUIDs and times are RFC 3339 in UTC. Text is trimmed, and lengths count Unicode code points.
    A request body is JSON of at most 64 KiB; an unknown field is refused.
    `x-oapi-codegen-extra-tags` holds the rules that the server enforces (`validate`) and applies first (`mod`).
    The WebSocket at `GET /ws` is described in docs/api.md.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: The process is up.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Failure' }
    head:
      operationId: probeHealth
      summary: The app's reachability probe.
      security: []
      responses:
        '200': { description: The process is up. }
  /readyz:
    get:
      operationId: getReadiness
      summary: The database is reachable.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/register:
    post:
      operationId: registerUser
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegistrationInput' } } }
      responses:
        '201':
          description: The new account, signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signIn
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: signOut
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailInput' } } }
      responses:
        '204': { description: 'An 8-digit code is mailed if the account exists; the response is the same if not.' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses:
        '204': { description: The password is replaced and every session has ended. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getProfile
      responses:
        '200':
          description: The signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfilePatch' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: setPushToken
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } } }
      responses:
        '204': { description: The token now belongs to this session and to no other. }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses:
        '204': { description: The password is replaced and every other session has ended. }
        default: { $ref: '#/components/responses/Failure' }
  /me/sessions:
    get:
      operationId: listSessions
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Offset'
      responses:
        '200':
          description: Active sessions, most recently used first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: endSession
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion:
    post:
      operationId: requestDeletion
      responses:
        '204': { description: Every session has ended and the data is deleted after 7 days. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: cancelDeletion
      responses:
        '204': { description: No deletion is pending. }
        default: { $ref: '#/components/responses/Failure' }
  /me/bed-manager-request:
    post:
      operationId: requestBedManagerAccess
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HospitalIdInput' } } }
      responses:
        '204': { description: The request awaits an admin. }
        default: { $ref: '#/components/responses/Failure' }

  /teams/join:
    post:
      operationId: joinTeam
      summary: Joins the team of `inviteCode`, or creates the team `teamName`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinTeamInput' } } }
      responses:
        '200':
          description: The user's team.
          content: { application/json: { schema: { $ref: '#/components/schemas/Team' } } }
        default: { $ref: '#/components/responses/Failure' }
  /team:
    get:
      operationId: getTeam
      responses:
        '200':
          description: The user's team.
          content: { application/json: { schema: { $ref: '#/components/schemas/Team' } } }
        default: { $ref: '#/components/responses/Failure' }
  /team/invite-code:
    post:
      operationId: replaceInviteCode
      summary: Admin only.
      responses:
        '200':
          description: The team with its new invite code.
          content: { application/json: { schema: { $ref: '#/components/schemas/Team' } } }
        default: { $ref: '#/components/responses/Failure' }
  /team/invitations:
    post:
      operationId: sendInvitation
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailInput' } } }
      responses:
        '204': { description: The invite code will be mailed. }
        default: { $ref: '#/components/responses/Failure' }
  /team/hospitals:
    post:
      operationId: claimHospital
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimInput' } } }
      responses:
        '200':
          description: The hospital, which now belongs to the team.
          content: { application/json: { schema: { $ref: '#/components/schemas/Hospital' } } }
        default: { $ref: '#/components/responses/Failure' }
  /team/members/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: removeMember
      summary: An admin removes a member; any member leaves by passing their own id.
      responses:
        '204': { description: The member has lost access and their sessions have ended. }
        default: { $ref: '#/components/responses/Failure' }
  /team/members/{id}/admin:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: makeAdmin
      summary: Admin only.
      responses:
        '204': { description: The member is an admin. }
        default: { $ref: '#/components/responses/Failure' }
  /team/members/{id}/bed-manager:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: approveBedManager
      summary: Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HospitalIdInput' } } }
      responses:
        '204': { description: The member may publish for the hospital. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: revokeBedManager
      summary: Admin only. Denies a request or revokes access.
      responses:
        '204': { description: The member has neither access nor a pending request. }
        default: { $ref: '#/components/responses/Failure' }

  /projects:
    get:
      operationId: listProjects
      parameters:
        - name: scope
          in: query
          description: '`mine` is owned by or assigned to the user. Default `all`.'
          schema: { $ref: '#/components/schemas/ProjectScope' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Offset'
      responses:
        '200':
          description: Active projects, then closed ones; each group newest `updatedAt` first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProjectList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createProject
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectInput' } } }
      responses:
        '201':
          description: The project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Failure' }
  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProject
      responses:
        '200':
          description: The project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProject
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectPatch' } } }
      responses:
        '200':
          description: The updated project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Failure' }
  /projects/{id}/searches:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: recordSearch
      summary: Moves an `open` project to `searching`; any other status stays.
      responses:
        '200':
          description: The project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Failure' }
  /projects/{id}/watches/{hospitalId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - { name: hospitalId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: watchHospital
      responses:
        '204': { description: The project watches the hospital. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unwatchHospital
      responses:
        '204': { description: The project does not watch the hospital. }
        default: { $ref: '#/components/responses/Failure' }
  /projects/{id}/notes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listNotes
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Offset'
      responses:
        '200':
          description: Team notes and the user's private notes, newest `createdAt` first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NoteList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createNote
      summary: Idempotent by `id`. A replay returns the stored note and changes nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoteInput' } } }
      responses:
        '201':
          description: The note.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Failure' }
  /projects/{id}/notes/{noteId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - { name: noteId, in: path, required: true, schema: { type: string, format: uuid } }
    patch:
      operationId: updateNote
      summary: Author only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotePatch' } } }
      responses:
        '200':
          description: The updated note.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteNote
      summary: Author only.
      responses:
        '204': { description: The note and its outcome are deleted. }
        default: { $ref: '#/components/responses/Failure' }

  /hospitals:
    get:
      operationId: searchHospitals
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double }
          x-oapi-codegen-extra-tags: { validate: 'min=-90,max=90' }
        - name: lng
          in: query
          required: true
          schema: { type: number, format: double }
          x-oapi-codegen-extra-tags: { validate: 'min=-180,max=180' }
        - $ref: '#/components/parameters/RequiredBedType'
        - name: maxKm
          in: query
          description: Inclusive. Default 100.
          schema: { type: number, format: double }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=5,max=500' }
        - $ref: '#/components/parameters/OptionalSpecialty'
        - { name: openBedsOnly, in: query, schema: { type: boolean } }
        - { name: excludeDiverting, in: query, description: Also excludes closed hospitals., schema: { type: boolean } }
        - { name: excludeHospitalId, in: query, description: The origin hospital., schema: { type: string, format: uuid } }
        - name: sort
          in: query
          description: Default `distance`. Ties sort by distance, then id.
          schema: { $ref: '#/components/schemas/SearchSort' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Offset'
      responses:
        '200':
          description: Matches in the requested order, then unconfirmed hospitals.
          content: { application/json: { schema: { $ref: '#/components/schemas/HospitalMatchList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /hospitals/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHospital
      parameters:
        - name: bedType
          in: query
          description: Without it, `probability` is null.
          schema: { $ref: '#/components/schemas/BedType' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        - $ref: '#/components/parameters/OptionalSpecialty'
      responses:
        '200':
          description: The hospital.
          content: { application/json: { schema: { $ref: '#/components/schemas/Hospital' } } }
        default: { $ref: '#/components/responses/Failure' }
  /hospitals/{id}/beds:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: publishStatus
      summary: The hospital's bed managers and its API key only.
      security:
        - sessionToken: []
        - hospitalApiKey: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StatusInput' } } }
      responses:
        '200':
          description: The hospital with its new status.
          content: { application/json: { schema: { $ref: '#/components/schemas/Hospital' } } }
        default: { $ref: '#/components/responses/Failure' }
  /hospitals/{id}/demand:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getDemand
      summary: The hospital's bed managers only.
      parameters:
        - $ref: '#/components/parameters/RequiredBedType'
      responses:
        '200':
          description: Counts for one bed type.
          content: { application/json: { schema: { $ref: '#/components/schemas/Demand' } } }
        default: { $ref: '#/components/responses/Failure' }
  /hospitals/{id}/bed-history:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getBedHistory
      parameters:
        - $ref: '#/components/parameters/RequiredBedType'
      responses:
        '200':
          description: Open beds over the last 24 hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/BedHistory' } } }
        default: { $ref: '#/components/responses/Failure' }
  /hospitals/{id}/api-key:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createApiKey
      summary: The hospital's bed managers only. Replaces the previous key.
      responses:
        '201':
          description: The key, shown once.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreatedApiKey' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: revokeApiKey
      summary: The hospital's bed managers only.
      responses:
        '204': { description: The hospital has no key. }
        default: { $ref: '#/components/responses/Failure' }
  /directory:
    get:
      operationId: getDirectory
      security: []
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: Every listed hospital.
          headers:
            ETag: { required: true, schema: { type: string } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Directory' } } }
        '304': { description: The directory still has the given ETag. }
        default: { $ref: '#/components/responses/Failure' }

  /alerts:
    get:
      operationId: listAlerts
      parameters:
        - name: since
          in: query
          description: Only alerts whose `updatedAt` is later.
          schema: { type: string, format: date-time }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Offset'
      responses:
        '200':
          description: The user's alerts, newest `updatedAt` first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/read:
    post:
      operationId: markAlertsRead
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlertReadInput' } } }
      responses:
        '200':
          description: The remaining unread count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadSummary' } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    hospitalApiKey: { type: http, scheme: bearer, description: A hospital's feed key. It starts with `wlk_`. }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit:
      name: limit
      in: query
      description: Default 50.
      schema: { type: integer }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200' }
    Offset:
      name: offset
      in: query
      schema: { type: integer }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000' }
    RequiredBedType:
      name: bedType
      in: query
      required: true
      schema: { $ref: '#/components/schemas/BedType' }
      x-oapi-codegen-extra-tags: { validate: enum }
    OptionalSpecialty:
      name: specialty
      in: query
      schema: { $ref: '#/components/schemas/Specialty' }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

  responses:
    Health:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [status]
            properties:
              status: { type: string }
    Failure:
      description: |
        400 `invalidInput`, `wrongPassword`, `invalidResetCode`.
        401 `unauthenticated`, `invalidCredentials`.
        403 `forbidden`, `teamRequired`, `teamSuspended`.
        404 `notFound`, `invalidInviteCode`, `invalidClaimCode`.
        409 `emailTaken`, `alreadyInTeam`, `lastAdmin`, `teamFull`, `hospitalAlreadyClaimed`, `projectClosed`,
        `watchLimitReached`, `idConflict`, `versionConflict`.
        413 `bodyTooLarge`. 429 `rateLimited`, with `Retry-After`. 500 `internal`. 503 `unavailable`.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }

  schemas:
    BedType:
      type: string
      enum: [icu, stepDown, medSurg, pediatric, nicu, psych, burn]
      x-go-type: model.BedType
    Specialty:
      type: string
      enum: [burnCare, cardiacSurgery, cardiology, criticalCare, ecmo, gastroenterology, generalMedicine, generalSurgery, neonatology, nephrology, neurosurgery, obstetrics, oncology, orthopedics, pediatricCriticalCare, pediatrics, psychiatry, stroke, transplant, trauma, vascularSurgery]
      x-go-type: model.Specialty
    HospitalType:
      type: string
      enum: [general, criticalAccess, children, psychiatric, rehabilitation, longTermCare, other]
      x-go-type: model.HospitalType
    Diversion: { type: string, enum: [open, diverting, closed], x-go-type: model.Diversion }
    Urgency: { type: string, enum: [emergent, urgent, routine], x-go-type: model.Urgency }
    ProjectStatus: { type: string, enum: [open, searching, requested, accepted, closed], x-go-type: model.ProjectStatus }
    ProjectScope: { type: string, enum: [all, mine, unassigned], x-go-type: model.ProjectScope }
    SearchSort: { type: string, enum: [distance, probability, openBeds], x-go-type: model.SearchSort }
    Role: { type: string, enum: [coordinator, bedManager, admin], x-go-type: model.Role }
    PushScope: { type: string, enum: [all, mine, 'off'], x-go-type: model.PushScope }
    Visibility: { type: string, enum: [private, team], x-go-type: model.Visibility }
    Outcome: { type: string, enum: [accepted, declined, pending, noAnswer], x-go-type: model.Outcome }
    OptionalOutcome:
      { type: string, nullable: true, enum: [accepted, declined, pending, noAnswer, null], x-go-type: model.Outcome }
    DeclineReason:
      type: string
      nullable: true
      enum: [noBed, noSpecialist, diversion, insurance, other, null]
      x-go-type: model.DeclineReason
    AlertKind: { type: string, enum: [bedsChanged, diversionChanged, specialtyChanged], x-go-type: model.AlertKind }

    ErrorResponse:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string, x-go-type: model.ErrorCode }
        message: { type: string }
        fields:
          type: object
          description: The problem of each invalid field, by its path, such as `units[0].openBeds`.
          additionalProperties: { type: string }
          x-go-type-skip-optional-pointer: true

    RegistrationInput:
      type: object
      additionalProperties: false
      required: [email, password, displayName]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,text,email' } }
        password:
          type: string
          description: At least 10 characters and at most 72 bytes.
          x-oapi-codegen-extra-tags: { validate: 'password,text' }
        displayName: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'required,max=60,text' } }
        deviceName: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=100,text' } }
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,text' } }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,text' } }
        deviceName: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=100,text' } }
    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,text,email' } }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,text' } }
        code: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'required,max=32,text' } }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: 'password,text' } }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,text' } }
        newPassword: { type: string, x-oapi-codegen-extra-tags: { validate: 'password,text' } }
    ProfilePatch:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=1,max=60,text' } }
        pushScope:
          allOf: [{ $ref: '#/components/schemas/PushScope' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        isReminderMailEnabled: { type: boolean }
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: { type: string, x-oapi-codegen-extra-tags: { validate: 'required,max=1024,printascii' } }
    HospitalIdInput:
      type: object
      additionalProperties: false
      required: [hospitalId]
      properties:
        hospitalId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: required } }
    Credentials:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      additionalProperties: false
      required: [id, displayName, email, role, teamId, hospitalId, requestedHospitalId, pushScope, isPushAvailable, isReminderMailEnabled, deletionRequestedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        teamId: { type: string, format: uuid, nullable: true }
        hospitalId: { type: string, format: uuid, nullable: true }
        requestedHospitalId: { type: string, format: uuid, nullable: true }
        pushScope: { $ref: '#/components/schemas/PushScope' }
        isPushAvailable: { type: boolean, description: False when the server has no PushGateway. }
        isReminderMailEnabled: { type: boolean }
        deletionRequestedAt: { type: string, format: date-time, nullable: true }
    Session:
      type: object
      additionalProperties: false
      required: [id, deviceName, isCurrent, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    SessionList:
      type: object
      additionalProperties: false
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        hasMore: { type: boolean }

    JoinTeamInput:
      type: object
      description: Exactly one of the two fields.
      additionalProperties: false
      properties:
        inviteCode: { type: string, x-oapi-codegen-extra-tags: { mod: 'trim,ucase', validate: 'omitnil,len=6,text' } }
        teamName: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=1,max=60,text' } }
    ClaimInput:
      type: object
      additionalProperties: false
      required: [claimCode]
      properties:
        claimCode:
          type: string
          description: Case, spaces and hyphens are ignored.
          x-oapi-codegen-extra-tags: { mod: 'trim,ucase', validate: 'required,max=64,text' }
    Team:
      type: object
      additionalProperties: false
      required: [id, name, createdBy, createdAt, members, hospitals]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        inviteCode: { type: string, description: For admins only. }
        createdBy: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        hospitals: { type: array, items: { $ref: '#/components/schemas/DirectoryEntry' } }
    Member:
      type: object
      additionalProperties: false
      required: [id, displayName, email, role, hospitalId, requestedHospitalId, joinedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        hospitalId: { type: string, format: uuid, nullable: true }
        requestedHospitalId: { type: string, format: uuid, nullable: true }
        joinedAt: { type: string, format: date-time }

    ProjectInput:
      type: object
      additionalProperties: false
      required: [label, specialty, bedType, urgency, originLat, originLng]
      properties:
        id: { type: string, format: uuid, description: Makes a retry idempotent. }
        label: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'min=3,max=60,text' } }
        specialty: { allOf: [{ $ref: '#/components/schemas/Specialty' }], x-oapi-codegen-extra-tags: { validate: enum } }
        bedType: { allOf: [{ $ref: '#/components/schemas/BedType' }], x-oapi-codegen-extra-tags: { validate: enum } }
        urgency: { allOf: [{ $ref: '#/components/schemas/Urgency' }], x-oapi-codegen-extra-tags: { validate: enum } }
        originLat:
          type: number
          format: double
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=-90,max=90' }
        originLng:
          type: number
          format: double
          x-go-type: '*float64'
          x-oapi-codegen-extra-tags: { validate: 'required,min=-180,max=180' }
        originName:
          { type: string, nullable: true, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=200,text' } }
        originHospitalId: { type: string, format: uuid, nullable: true }
    ProjectPatch:
      type: object
      description: |
        An omitted field keeps its value. The origin changes as a whole: `originLat` and `originLng` go together,
        and replace `originName` and `originHospitalId` too.
      additionalProperties: false
      properties:
        label: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=3,max=60,text' } }
        specialty:
          allOf: [{ $ref: '#/components/schemas/Specialty' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        bedType:
          allOf: [{ $ref: '#/components/schemas/BedType' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        urgency:
          allOf: [{ $ref: '#/components/schemas/Urgency' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        originLat: { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-90,max=90' } }
        originLng: { type: number, format: double, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=-180,max=180' } }
        originName:
          { type: string, nullable: true, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=200,text' } }
        originHospitalId: { type: string, format: uuid, nullable: true }
        status:
          allOf: [{ $ref: '#/components/schemas/ProjectStatus' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        assigneeId:
          type: string
          format: uuid
          nullable: true
          description: Null removes the assignment.
          x-go-type: model.Patch[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
    Project:
      type: object
      additionalProperties: false
      required: [id, teamId, ownerId, assigneeId, assigneeName, label, specialty, bedType, urgency, originLat, originLng, originName, originHospitalId, status, watchCount, latestContact, acceptance, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid, nullable: true }
        assigneeId: { type: string, format: uuid, nullable: true }
        assigneeName: { type: string, nullable: true }
        label: { type: string }
        specialty: { $ref: '#/components/schemas/Specialty' }
        bedType: { $ref: '#/components/schemas/BedType' }
        urgency: { $ref: '#/components/schemas/Urgency' }
        originLat: { type: number, format: double }
        originLng: { type: number, format: double }
        originName: { type: string, nullable: true }
        originHospitalId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/ProjectStatus' }
        watchCount: { type: integer }
        latestContact: { $ref: '#/components/schemas/Contact' }
        acceptance: { $ref: '#/components/schemas/Contact' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        contacts:
          type: array
          description: Absent in lists. The latest visible outcome of each contacted hospital, newest first.
          items: { $ref: '#/components/schemas/Contact' }
        watchedHospitals:
          type: array
          description: Absent in lists. Most probable first.
          items: { $ref: '#/components/schemas/HospitalMatch' }
    Contact:
      type: object
      nullable: true
      description: |
        An outcome note that the user may read. A project's `latestContact` is the newest one. Its `acceptance` is the
        newest accepted one that the same hospital has not declined since.
      additionalProperties: false
      required: [hospitalId, hospitalName, outcome, declineReason, acceptingClinicianName, visibility, at]
      properties:
        hospitalId: { type: string, format: uuid }
        hospitalName: { type: string }
        outcome: { $ref: '#/components/schemas/Outcome' }
        declineReason: { $ref: '#/components/schemas/DeclineReason' }
        acceptingClinicianName: { type: string, nullable: true }
        visibility: { $ref: '#/components/schemas/Visibility' }
        at: { type: string, format: date-time }
    ProjectList:
      type: object
      additionalProperties: false
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Project' } }
        hasMore: { type: boolean }

    NoteInput:
      type: object
      description: An outcome needs a hospital. A reason needs `declined`, and a clinician needs `accepted`.
      additionalProperties: false
      required: [text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'min=1,max=2000,text' } }
        visibility:
          description: Default `private`.
          allOf: [{ $ref: '#/components/schemas/Visibility' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        hospitalId: { type: string, format: uuid, nullable: true }
        outcome:
          allOf: [{ $ref: '#/components/schemas/OptionalOutcome' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        declineReason:
          allOf: [{ $ref: '#/components/schemas/DeclineReason' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        acceptingClinicianName:
          { type: string, nullable: true, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=100,text' } }
        createdAt: { type: string, format: date-time, description: When the note was written. A future time becomes now. }
    NotePatch:
      type: object
      description: An omitted field keeps its value and null clears it. A new outcome drops the details of the old one.
      additionalProperties: false
      properties:
        text: { type: string, x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,min=1,max=2000,text' } }
        visibility:
          allOf: [{ $ref: '#/components/schemas/Visibility' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        hospitalId:
          type: string
          format: uuid
          nullable: true
          x-go-type: model.Patch[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        outcome:
          type: string
          nullable: true
          enum: [accepted, declined, pending, noAnswer, null]
          x-go-type: model.Patch[model.Outcome]
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        declineReason:
          type: string
          nullable: true
          enum: [noBed, noSpecialist, diversion, insurance, other, null]
          x-go-type: model.Patch[model.DeclineReason]
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        acceptingClinicianName:
          type: string
          nullable: true
          x-go-type: model.Patch[string]
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100,text' }
    Note:
      type: object
      additionalProperties: false
      required: [id, projectId, authorId, authorName, text, visibility, hospitalId, hospitalName, outcome, declineReason, acceptingClinicianName, createdAt, editedAt]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        authorId: { type: string, format: uuid, nullable: true }
        authorName: { type: string, description: '"former member" once the author''s data is deleted.' }
        text: { type: string }
        visibility: { $ref: '#/components/schemas/Visibility' }
        hospitalId: { type: string, format: uuid, nullable: true }
        hospitalName: { type: string, nullable: true }
        outcome: { $ref: '#/components/schemas/OptionalOutcome' }
        declineReason: { $ref: '#/components/schemas/DeclineReason' }
        acceptingClinicianName: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }
    NoteList:
      type: object
      additionalProperties: false
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Note' } }
        hasMore: { type: boolean }

    Probability:
      type: object
      nullable: true
      description: Null for an unconfirmed hospital.
      additionalProperties: false
      required: [percent, stalePercent, basePercent, acceptedCount, declinedCount, bedFactor, staleBedFactor, diversionFactor, hasSpecialty, isLowConfidence, isStale]
      properties:
        percent: { type: integer }
        stalePercent: { type: integer, description: The value of `percent` once the unit's count is over 4 hours old. }
        basePercent: { type: integer, description: 'The outcome history alone, before the factors.' }
        acceptedCount: { type: integer }
        declinedCount: { type: integer }
        bedFactor: { type: number, format: double, description: 0 when a reporting hospital has no such unit. }
        staleBedFactor: { type: number, format: double, description: The bed factor behind `stalePercent`. }
        diversionFactor: { type: number, format: double }
        hasSpecialty: { type: boolean }
        isLowConfidence: { type: boolean }
        isStale: { type: boolean }
    HospitalMatch:
      type: object
      additionalProperties: false
      required: [id, name, type, city, state, lat, lng, transferPhone, isMainLine, specialties, diversion, diversionReason, statusUpdatedAt, distanceKm, openBeds, bedsUpdatedAt, isUnconfirmed, probability]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/HospitalType' }
        city: { type: string }
        state: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        transferPhone: { $ref: '#/components/schemas/PhoneNumber' }
        isMainLine: { type: boolean, description: True until a bed manager publishes a transfer-center number. }
        specialties: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
        diversion: { $ref: '#/components/schemas/Diversion' }
        diversionReason: { type: string, nullable: true }
        statusUpdatedAt: { type: string, format: date-time, nullable: true, description: Null when not reporting. }
        distanceKm: { type: number, format: double, description: Rounded to 0.1 km. }
        openBeds: { type: integer, nullable: true }
        bedsUpdatedAt: { type: string, format: date-time, nullable: true }
        isUnconfirmed: { type: boolean }
        probability: { $ref: '#/components/schemas/Probability' }
    HospitalMatchList:
      type: object
      additionalProperties: false
      required: [items, hasMore, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HospitalMatch' } }
        hasMore: { type: boolean }
        totalCount: { type: integer }
    PhoneNumber:
      type: string
      nullable: true
      description: E.164 with an optional extension, such as `+12025550142;ext=12`.
    Hospital:
      type: object
      additionalProperties: false
      required: [id, name, type, address, city, state, lat, lng, transferPhone, isMainLine, traumaLevel, hasHelipad, specialties, diversion, diversionReason, diversionChangedAt, statusUpdatedAt, version, units, isUnconfirmed, probability]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/HospitalType' }
        address: { type: string }
        city: { type: string }
        state: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        transferPhone: { $ref: '#/components/schemas/PhoneNumber' }
        isMainLine: { type: boolean }
        traumaLevel: { type: string, nullable: true, description: '`I` to `V`.' }
        hasHelipad: { type: boolean }
        specialties: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
        diversion: { $ref: '#/components/schemas/Diversion' }
        diversionReason: { type: string, nullable: true }
        diversionChangedAt: { type: string, format: date-time, nullable: true }
        statusUpdatedAt: { type: string, format: date-time, nullable: true, description: Null when not reporting. }
        version: { type: integer }
        units: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        isUnconfirmed: { type: boolean }
        probability: { $ref: '#/components/schemas/Probability' }
        publishing: { $ref: '#/components/schemas/Publishing' }
    Publishing:
      type: object
      description: For the hospital's bed managers only.
      additionalProperties: false
      required: [lastPublisherName, isLastPublishFromFeed, apiKeyCreatedAt, apiKeyCreatorName]
      properties:
        lastPublisherName: { type: string, nullable: true }
        isLastPublishFromFeed: { type: boolean }
        apiKeyCreatedAt: { type: string, format: date-time, nullable: true }
        apiKeyCreatorName: { type: string, nullable: true }
    Unit:
      type: object
      additionalProperties: false
      required: [id, hospitalId, bedType, totalBeds, openBeds, updatedAt]
      properties:
        id: { type: string, format: uuid }
        hospitalId: { type: string, format: uuid }
        bedType: { $ref: '#/components/schemas/BedType' }
        totalBeds: { type: integer }
        openBeds: { type: integer, nullable: true }
        updatedAt: { type: string, format: date-time, nullable: true }
    StatusInput:
      type: object
      description: |
        Omitted fields and units keep their values and timestamps. A hospital's first publish needs `units`,
        `diversion` and `specialties`, and replaces the directory's units.
      additionalProperties: false
      properties:
        units:
          type: array
          items: { $ref: '#/components/schemas/UnitInput' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=7,unique=BedType,dive' }
        diversion:
          allOf: [{ $ref: '#/components/schemas/Diversion' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        diversionReason:
          type: string
          nullable: true
          description: Required when the diversion becomes `diverting` or `closed`.
          x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=200,text' }
        specialties:
          type: array
          items: { $ref: '#/components/schemas/Specialty' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=21,unique,dive,enum' }
        transferPhone:
          type: string
          nullable: true
          description: Any usual spelling; a number outside the United States starts with `+`. Null keeps the number.
          x-oapi-codegen-extra-tags: { mod: trim, validate: 'omitnil,max=40,text' }
        expectedVersion: { type: integer, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0' } }
    UnitInput:
      type: object
      additionalProperties: false
      required: [bedType, totalBeds, openBeds]
      properties:
        bedType: { allOf: [{ $ref: '#/components/schemas/BedType' }], x-oapi-codegen-extra-tags: { validate: enum } }
        totalBeds:
          type: integer
          description: 0 removes the unit.
          x-go-type: '*int'
          x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=999' }
        openBeds: { type: integer, x-go-type: '*int', x-oapi-codegen-extra-tags: { validate: 'required,min=0,max=999' } }
    Demand:
      type: object
      additionalProperties: false
      required: [openBeds, watchCount, pendingCount, acceptedCount, declinedCount, declineReasons]
      properties:
        openBeds: { type: integer, nullable: true }
        watchCount: { type: integer, description: Active transfers of this bed type that watch the hospital. }
        pendingCount: { type: integer, description: Those whose latest shared outcome for the hospital is `pending`. }
        acceptedCount: { type: integer }
        declinedCount: { type: integer }
        declineReasons:
          type: array
          description: Reasons of shared notes in the last 90 days, most frequent first.
          items: { $ref: '#/components/schemas/DeclineReasonCount' }
    DeclineReasonCount:
      type: object
      additionalProperties: false
      required: [reason, count]
      properties:
        reason: { $ref: '#/components/schemas/DeclineReason' }
        count: { type: integer }
    BedHistory:
      type: object
      additionalProperties: false
      required: [from, to, items]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        items:
          type: array
          description: Oldest first. A count holds until the next one; one that predates the period is reported at `from`.
          items: { $ref: '#/components/schemas/BedCount' }
    BedCount:
      type: object
      additionalProperties: false
      required: [at, openBeds]
      properties:
        at: { type: string, format: date-time }
        openBeds: { type: integer }
    CreatedApiKey:
      type: object
      additionalProperties: false
      required: [apiKey]
      properties:
        apiKey: { type: string }
    Directory:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DirectoryEntry' } }
    DirectoryEntry:
      type: object
      additionalProperties: false
      required: [id, name, type, city, state, lat, lng, transferPhone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/HospitalType' }
        city: { type: string }
        state: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        transferPhone: { $ref: '#/components/schemas/PhoneNumber' }

    Alert:
      type: object
      additionalProperties: false
      required: [id, userId, hospitalId, hospitalName, projectId, projectLabel, kind, title, before, after, diversion, canAccept, read, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        hospitalId: { type: string, format: uuid }
        hospitalName: { type: string }
        projectId: { type: string, format: uuid }
        projectLabel: { type: string }
        kind: { $ref: '#/components/schemas/AlertKind' }
        title: { type: string, description: 'Such as "Now diverting". "Back to …" when `before` equals `after`.' }
        before: { type: string, description: 'The whole watched state, such as "Open, 3 ICU beds".' }
        after: { type: string }
        diversion: { $ref: '#/components/schemas/Diversion' }
        canAccept: { type: boolean, description: 'The hospital is now open, with a bed and the specialty.' }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    AlertList:
      type: object
      additionalProperties: false
      required: [items, hasMore, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        hasMore: { type: boolean }
        unreadCount: { $ref: '#/components/schemas/UnreadCount' }
    AlertReadInput:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        id: { type: string, format: uuid, description: 'One alert. Without it, all alerts.' }
        updatedAt:
          type: string
          format: date-time
          description: The newest `updatedAt` that the user saw. An alert that changed later stays unread.
          x-oapi-codegen-extra-tags: { validate: required }
    UnreadCount: { type: integer, description: Counted up to 1000. }
    UnreadSummary:
      type: object
      additionalProperties: false
      required: [unreadCount]
      properties:
        unreadCount: { $ref: '#/components/schemas/UnreadCount' }
