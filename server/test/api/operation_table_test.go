package api_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

// accessRule gives each role's expected error code. A role without an entry is allowed.
type accessRule map[string]model.ErrorCode

func (r accessRule) refuse(code model.ErrorCode, roles ...string) accessRule {
	extended := maps.Clone(r)
	for _, role := range roles {
		extended[role] = code
	}
	return extended
}

var (
	allowAnyone       = accessRule{}
	allowSignedIn     = allowAnyone.refuse(model.CodeUnauthenticated, "anonymous", "removedMember", "apiKey")
	allowSessionOwner = allowSignedIn.refuse(model.CodeNotFound, "noTeam", "removedMemberSignedIn", "admin", "bedManager", "otherTeam", "suspendedTeam")
	allowUnsuspended  = allowSignedIn.refuse(model.CodeTeamSuspended, "suspendedTeam")
	allowWithoutTeam  = allowSignedIn.refuse(model.CodeAlreadyInTeam, "member", "admin", "bedManager", "otherTeam", "suspendedTeam")
	allowAnyTeam      = allowUnsuspended.refuse(model.CodeTeamRequired, "noTeam", "removedMemberSignedIn")
	allowOwnTeam      = allowAnyTeam.refuse(model.CodeNotFound, "otherTeam")
	allowClaimingTeam = allowAnyTeam.refuse(model.CodeForbidden, "otherTeam")
	allowNoteAuthor   = allowOwnTeam.refuse(model.CodeForbidden, "admin", "bedManager")
	allowAnyAdmin     = allowAnyTeam.refuse(model.CodeForbidden, "member", "bedManager")
	allowOwnAdmin     = allowAnyAdmin.refuse(model.CodeNotFound, "otherTeam")
	allowPublisher    = allowAnyone.refuse(model.CodeUnauthenticated, "anonymous", "removedMember").
				refuse(model.CodeForbidden, "noTeam", "removedMemberSignedIn", "member", "admin", "otherTeam", "suspendedTeam")
	allowBedManager = allowPublisher.refuse(model.CodeUnauthenticated, "apiKey")
)

// operationRow holds an operation's access rule and a valid input.
type operationRow struct {
	rule  accessRule
	query string
	body  JSON
	// buildBody replaces body for an input that is valid only once.
	buildBody func() JSON
}

// operationScenario supplies the resources that the operations name. Sessions and notes belong to its member.
type operationScenario struct {
	hospitalTeamScenario
	t         *testing.T
	projectID uuid.UUID
}

func newOperationScenario(t *testing.T) *operationScenario {
	t.Helper()
	team := newHospitalTeamScenario(t)
	return &operationScenario{hospitalTeamScenario: team, t: t, projectID: team.member.CreateProject(nil).ID}
}

func (s *operationScenario) indexRows() map[string]operationRow {
	hospitalInput := JSON{"hospitalId": s.hospital.ID}
	projectInput := JSON{"label": "Bay 4", "specialty": "cardiology", "bedType": "icu", "urgency": "urgent", "originLat": 0, "originLng": 0}
	noteInput := JSON{"text": "Called", "visibility": "team", "hospitalId": s.hospital.ID, "outcome": "accepted"}
	return map[string]operationRow{
		"getHealth":               {rule: allowAnyone},
		"probeHealth":             {rule: allowAnyone},
		"getReadiness":            {rule: allowAnyone},
		"getDirectory":            {rule: allowAnyone},
		"registerUser":            {rule: allowAnyone, buildBody: buildRegistrationBody},
		"signIn":                  {rule: allowAnyone, body: JSON{"email": s.member.Email, "password": harness.Password}},
		"requestPasswordReset":    {rule: allowAnyone, buildBody: buildUniqueEmailBody},
		"confirmPasswordReset":    {rule: allowAnyone, buildBody: s.buildResetBody},
		"signOut":                 {rule: allowSignedIn},
		"getProfile":              {rule: allowSignedIn},
		"updateProfile":           {rule: allowSignedIn, body: JSON{"displayName": "Dana"}},
		"setPushToken":            {rule: allowSignedIn, body: JSON{"pushToken": "device-1"}},
		"changePassword":          {rule: allowSignedIn, body: JSON{"currentPassword": harness.Password, "newPassword": harness.Password}},
		"listSessions":            {rule: allowSignedIn},
		"endSession":              {rule: allowSessionOwner},
		"requestDeletion":         {rule: allowSignedIn},
		"cancelDeletion":          {rule: allowSignedIn},
		"requestBedManagerAccess": {rule: allowClaimingTeam, body: hospitalInput},
		"joinTeam":                {rule: allowWithoutTeam, body: JSON{"teamName": "Night shift"}},
		"getTeam":                 {rule: allowAnyTeam},
		"replaceInviteCode":       {rule: allowAnyAdmin},
		"sendInvitation":          {rule: allowAnyAdmin, buildBody: buildUniqueEmailBody},
		"claimHospital":           {rule: allowAnyAdmin, buildBody: s.buildClaimBody},
		"removeMember":            {rule: allowOwnAdmin},
		"makeAdmin":               {rule: allowOwnAdmin},
		"approveBedManager":       {rule: allowOwnAdmin, body: hospitalInput},
		"revokeBedManager":        {rule: allowOwnAdmin},
		"listProjects":            {rule: allowAnyTeam},
		"createProject":           {rule: allowAnyTeam, body: projectInput},
		"getProject":              {rule: allowOwnTeam},
		"updateProject":           {rule: allowOwnTeam, body: projectInput},
		"recordSearch":            {rule: allowOwnTeam},
		"watchHospital":           {rule: allowOwnTeam},
		"unwatchHospital":         {rule: allowOwnTeam},
		"listNotes":               {rule: allowOwnTeam},
		"createNote":              {rule: allowOwnTeam, body: noteInput},
		"updateNote":              {rule: allowNoteAuthor, body: noteInput},
		"deleteNote":              {rule: allowNoteAuthor},
		"searchHospitals":         {rule: allowUnsuspended, query: "lat=0&lng=0&bedType=icu"},
		"getHospital":             {rule: allowUnsuspended, query: "bedType=icu"},
		"getBedHistory":           {rule: allowUnsuspended, query: "bedType=icu"},
		"publishStatus":           {rule: allowPublisher, body: JSON{"units": []JSON{{"bedType": "icu", "totalBeds": 10, "openBeds": 2}}}},
		"getDemand":               {rule: allowBedManager, query: "bedType=icu"},
		"createApiKey":            {rule: allowBedManager},
		"revokeApiKey":            {rule: allowBedManager},
		"listAlerts":              {rule: allowAnyTeam},
		"markAlertsRead":          {rule: allowAnyTeam, body: JSON{"updatedAt": s.server.Clock.Now()}},
	}
}

func buildUniqueEmailBody() JSON { return JSON{"email": uuid.NewString() + "@hospital.example"} }

func buildRegistrationBody() JSON {
	body := buildUniqueEmailBody()
	body["password"], body["displayName"] = harness.Password, "Dana"
	return body
}

func (s *operationScenario) buildResetBody() JSON {
	user := s.server.NewClient().RegisterUser("Dana")
	return JSON{"email": user.Email, "code": requestResetCode(s.server, user), "password": replacementPassword}
}

func (s *operationScenario) buildClaimBody() JSON {
	return JSON{"claimCode": issueClaimCode(s.t, s.server, s.server.SeedHospital(fixture.Hospital{}))}
}

// provideResourceID returns an id for the path parameter that follows the collection.
// It creates each resource that an operation may delete.
func (s *operationScenario) provideResourceID(collection string) uuid.UUID {
	switch collection {
	case "sessions":
		return harness.Decode[httpapi.SessionList](s.member.Get("/me/sessions")).Items[0].ID
	case "members":
		return s.admin.AddMember().ID
	case "notes":
		return s.member.CreateNote(s.projectID, JSON{"text": "Called", "visibility": "team"}).ID
	case "projects":
		return s.projectID
	default:
		return s.hospital.ID
	}
}

// contractOperation is an operation of openapi.yaml together with its row.
type contractOperation struct {
	*openapi3.Operation
	operationRow
	method, pathTemplate string
}

// listOperations fails the test unless the operations of openapi.yaml and the rows correspond one to one.
func (s *operationScenario) listOperations() []contractOperation {
	contract, err := harness.LoadContract()
	require.NoError(s.t, err)
	rows := s.indexRows()
	var operations []contractOperation
	for pathTemplate, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			row, hasRow := rows[operation.OperationID]
			require.True(s.t, hasRow, "operation %s has no row in indexRows", operation.OperationID)
			operations = append(operations, contractOperation{operation, row, method, pathTemplate})
		}
	}
	require.Len(s.t, rows, len(operations), "indexRows has a row without an operation")
	slices.SortFunc(operations, func(a, b contractOperation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func (s *operationScenario) buildValidInput(operation contractOperation) (path string, body JSON) {
	segments := strings.Split(operation.pathTemplate, "/")
	for index, segment := range segments {
		if strings.HasPrefix(segment, "{") {
			segments[index] = s.provideResourceID(segments[index-1]).String()
		}
	}
	if body = operation.body; operation.buildBody != nil {
		body = operation.buildBody()
	}
	return strings.Join(segments, "/"), body
}
