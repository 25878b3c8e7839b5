package fault_test

import (
	"net/http"

	"wardline/server/internal/model"
	"wardline/server/internal/team"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// scenario is a coordinator with a push token, whose project watches a hospital with 3 open ICU beds.
type scenario struct {
	*deployment
	instance             *process
	hospital             model.Hospital
	manager, coordinator harness.User
	projectID            uuid.UUID
}

func (d *deployment) startScenario(instanceArgs ...string) scenario {
	d.t.Helper()
	instance := d.startInstance(instanceArgs...)
	hospital, err := fixture.SeedHospital(d.db, fixture.Hospital{
		Specialties: model.Specialties{"cardiology"},
		Units:       []fixture.Unit{{BedType: model.BedTypeICU, OpenBeds: 3}},
	}, model.ReadSystemClock())
	require.NoError(d.t, err)
	teams := team.Service{DB: d.db, Now: model.ReadSystemClock}
	claimCode, err := teams.CreateClaimCode(d.t.Context(), hospital.SourceID)
	require.NoError(d.t, err)

	manager := instance.newClient().CreateAdmin()
	manager.Post("/team/hospitals", JSON{"claimCode": claimCode}).RequireSuccess()
	manager.Put("/team/members/"+manager.ID.String()+"/bed-manager", JSON{"hospitalId": hospital.ID}).RequireSuccess()
	coordinator := instance.newClient().CreateAdmin()
	coordinator.Put("/me/push-token", JSON{"pushToken": "device-1"}).RequireSuccess()
	projectID := coordinator.CreateProject(nil).ID
	coordinator.WatchHospital(projectID, hospital.ID)
	return scenario{deployment: d, instance: instance, hospital: hospital, manager: manager, coordinator: coordinator, projectID: projectID}
}

func buildStatus(openBeds int) JSON {
	return JSON{"units": []JSON{{"bedType": "icu", "totalBeds": 999, "openBeds": openBeds}}}
}

func (s scenario) getBedsPath() string  { return "/hospitals/" + s.hospital.ID.String() + "/beds" }
func (s scenario) getNotesPath() string { return "/projects/" + s.projectID.String() + "/notes" }

func (s scenario) publishNoBeds() {
	s.t.Helper()
	s.manager.PublishStatus(s.hospital.ID, buildStatus(0))
}

// requireSocketAlert publishes and requires the alert on a new socket.
func (s scenario) requireSocketAlert() {
	s.t.Helper()
	socket := s.coordinator.OpenSocket()
	s.publishNoBeds()
	require.Equal(s.t, "Open, 0 ICU beds", socket.ReceiveMessage("alert").Alert.After)
}

func (s scenario) requestResetMail() {
	s.t.Helper()
	s.instance.newClient().Post("/auth/password-reset", JSON{"email": s.coordinator.Email}).RequireSuccess()
}

// startBlockedPublish returns while a publish waits for the hospital's row lock. Its status is 0 after a network error.
func (s scenario) startBlockedPublish() (status <-chan int, releaseLock func()) {
	s.t.Helper()
	releaseLock = s.holdLock(func(tx *gorm.DB) error { return tx.Exec("SELECT FROM hospitals FOR NO KEY UPDATE").Error })
	statuses := make(chan int, 1)
	go func() {
		response, _ := s.manager.TrySend(http.MethodPost, s.getBedsPath(), buildStatus(0))
		statuses <- response.Status
	}()
	s.waitForBlockedQueries(1)
	return statuses, releaseLock
}
