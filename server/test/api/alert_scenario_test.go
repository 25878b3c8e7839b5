package api_test

import (
	"testing"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

type JSON = harness.JSON

// alertScenario is an ICU and cardiology project that watches an open hospital with 3 ICU beds.
type alertScenario struct {
	server      *harness.Server
	hospital    model.Hospital
	manager     harness.User
	coordinator harness.User
	project     httpapi.Project
}

func newAlertScenario(t *testing.T) alertScenario {
	t.Helper()
	server := harness.NewServer(t)
	hospital := server.SeedHospital(fixture.Hospital{
		Specialties: model.Specialties{"cardiology", "stroke"},
		Units:       []fixture.Unit{{BedType: model.BedTypeICU, OpenBeds: 3}, {BedType: model.BedTypeMedSurg, OpenBeds: 5}},
	})
	_, manager := server.CreateHospitalTeam(hospital)
	coordinator := server.CreateAdmin()
	project := coordinator.CreateProject(nil)
	coordinator.WatchHospital(project.ID, hospital.ID)
	return alertScenario{server: server, hospital: hospital, manager: manager, coordinator: coordinator, project: project}
}

func (s alertScenario) publishOpenBeds(openBeds int) {
	s.manager.PublishStatus(s.hospital.ID, JSON{"units": []JSON{{"bedType": "icu", "totalBeds": 10, "openBeds": openBeds}}})
}

func (s alertScenario) listAlerts() []httpapi.Alert {
	return harness.Decode[httpapi.AlertList](s.coordinator.Get("/alerts")).Items
}
