package api_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"wardline/server/internal/directory"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

// Both files describe the same three fictional hospitals. The HIFLD one adds a closed hospital.
const directoryWardlineFile = `source_id,name,type,address,city,state,lat,lng,phone,trauma_level,helipad,specialties,icu_beds,step_down_beds,med_surg_beds,pediatric_beds,nicu_beds,psych_beds,burn_beds
9900101,LakeView Medical Center,general,"12 Shore Road, Suite 4",Oneonta,NY,42.45123,-75.06234,+16075550101,II,yes,trauma|cardiology,24,12,180,,,,
9900102,Piñon Ridge Behavioral Health,psychiatric,7 Ridge Lane,Delhi,NY,42.27811,-74.91622,+16075550102,,no,psychiatry,,,,,,32,
9900103,St. Brigid's Hospital,criticalAccess,300 Mill Street,Walton,NY,42.16954,-75.12933,+16075550103,,no,generalMedicine,,,25,,,,
`

const directoryHIFLDFile = "\ufeff" + `OBJECTID,ID,NAME,ADDRESS,CITY,STATE,ZIP,TELEPHONE,TYPE,STATUS,LATITUDE,LONGITUDE,SOURCE,STATE_ID,ALT_NAME,BEDS,TRAUMA,HELIPAD,x,y
1,0009900101,"LAKEVIEW MEDICAL CENTER, INC","12 SHORE ROAD, SUITE 4",ONEONTA,NY,13820,(607) 555-0101,GENERAL ACUTE CARE,OPEN,42.4512300000001,-75.06233999,NOT AVAILABLE,H1,NOT AVAILABLE,216,"LEVEL II ADULT, LEVEL II PEDIATRIC",Y,-8355901.4,5228811.5
2,0009900102,PIÑON RIDGE BEHAVIORAL HEALTH,7 RIDGE LANE,DELHI,NY,13753,(607) 555-0102,PSYCHIATRIC,OPEN,42.27811,-74.91622,NOT AVAILABLE,H2,NOT AVAILABLE,40,NOT AVAILABLE,N,-8339635.4,5202730.2
3,0009900103,ST. BRIGID'S HOSPITAL,300 MILL STREET,WALTON,NY,13856,NOT AVAILABLE,CRITICAL ACCESS,OPEN,42.16954,-75.12933,NOT AVAILABLE,H3,NOT AVAILABLE,-999,NOT AVAILABLE,NOT AVAILABLE,-8363358.7,5186409.8
4,0009900104,OLD QUARRY HOSPITAL,1 ""Q"" STREET,SIDNEY,NY,13838,NOT AVAILABLE,GENERAL ACUTE CARE,CLOSED,42.31481,-75.39157,NOT AVAILABLE,H4,NOT AVAILABLE,-999,NOT AVAILABLE,N,-8392551.2,5208253.6
`

type directoryScenario struct {
	t      *testing.T
	server *harness.Server
}

func newDirectoryScenario(t *testing.T, importedFiles ...string) directoryScenario {
	t.Helper()
	scenario := directoryScenario{t: t, server: harness.NewServer(t)}
	for _, content := range importedFiles {
		scenario.importFile(content)
	}
	return scenario
}

func (s directoryScenario) tryImportFile(content string, options directory.ImportOptions) (directory.ImportReport, error) {
	path := filepath.Join(s.t.TempDir(), "hospitals.csv")
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		return directory.ImportReport{}, err
	}
	return s.server.App.Services.Directory.Import(s.t.Context(), path, options)
}

func (s directoryScenario) importFile(content string) directory.ImportReport {
	s.t.Helper()
	report, err := s.tryImportFile(content, directory.ImportOptions{})
	require.NoError(s.t, err, report.Problems)
	return report
}

func (s directoryScenario) findHospital(sourceID string) model.Hospital {
	s.t.Helper()
	hospital, err := directory.FindBySourceID(s.server.DB, sourceID)
	require.NoError(s.t, err)
	return hospital
}

func (s directoryScenario) listUnits(sourceID string) []model.Unit {
	s.t.Helper()
	var units []model.Unit
	require.NoError(s.t, s.server.DB.Order("bed_type").Find(&units, "hospital_id = ?", s.findHospital(sourceID).ID).Error)
	return units
}

func (s directoryScenario) getTotalBeds(sourceID string) map[model.BedType]int {
	s.t.Helper()
	totalBeds := map[model.BedType]int{}
	for _, unit := range s.listUnits(sourceID) {
		totalBeds[unit.BedType] = unit.TotalBeds
	}
	return totalBeds
}

func (s directoryScenario) getETag() string {
	s.t.Helper()
	response := s.server.NewClient().Get("/directory")
	response.RequireSuccess()
	return response.Header.Get("ETag")
}

func (s directoryScenario) publishFirstStatus(sourceID string) (manager harness.User) {
	s.t.Helper()
	hospital := s.findHospital(sourceID)
	_, manager = s.server.CreateHospitalTeam(hospital)
	manager.PublishStatus(hospital.ID, directoryFirstStatus)
	return manager
}

var directoryFirstStatus = JSON{
	"units":           []JSON{{"bedType": "icu", "totalBeds": 8, "openBeds": 3}},
	"diversion":       "diverting",
	"diversionReason": "At capacity",
	"specialties":     []string{"stroke"},
	"transferPhone":   "607-555-0199",
}
