// Package model holds the row structs, enums and the coded error type that all services share.
package model

import "slices"

type BedType string

const (
	BedTypeICU       BedType = "icu"
	BedTypeStepDown  BedType = "stepDown"
	BedTypeMedSurg   BedType = "medSurg"
	BedTypePediatric BedType = "pediatric"
	BedTypeNICU      BedType = "nicu"
	BedTypePsych     BedType = "psych"
	BedTypeBurn      BedType = "burn"
)

// BedTypes lists every bed type in display order.
var BedTypes = []BedType{
	BedTypeICU, BedTypeStepDown, BedTypeMedSurg, BedTypePediatric, BedTypeNICU, BedTypePsych, BedTypeBurn,
}

func (b BedType) IsValid() bool { return slices.Contains(BedTypes, b) }

type HospitalType string

const (
	HospitalTypeGeneral        HospitalType = "general"
	HospitalTypeCriticalAccess HospitalType = "criticalAccess"
	HospitalTypeChildren       HospitalType = "children"
	HospitalTypePsychiatric    HospitalType = "psychiatric"
	HospitalTypeRehabilitation HospitalType = "rehabilitation"
	HospitalTypeLongTermCare   HospitalType = "longTermCare"
	HospitalTypeOther          HospitalType = "other"
)

type Diversion string

const (
	DiversionOpen      Diversion = "open"
	DiversionDiverting Diversion = "diverting"
	DiversionClosed    Diversion = "closed"
)

func (d Diversion) IsValid() bool {
	return d == DiversionOpen || d == DiversionDiverting || d == DiversionClosed
}

type Urgency string

const (
	UrgencyEmergent Urgency = "emergent"
	UrgencyUrgent   Urgency = "urgent"
	UrgencyRoutine  Urgency = "routine"
)

func (u Urgency) IsValid() bool {
	return u == UrgencyEmergent || u == UrgencyUrgent || u == UrgencyRoutine
}

type ProjectStatus string

const (
	StatusOpen      ProjectStatus = "open"
	StatusSearching ProjectStatus = "searching"
	StatusRequested ProjectStatus = "requested"
	StatusAccepted  ProjectStatus = "accepted"
	StatusClosed    ProjectStatus = "closed"
)

func (s ProjectStatus) IsValid() bool {
	return s == StatusOpen || s == StatusSearching || s == StatusRequested || s == StatusAccepted || s == StatusClosed
}

type ProjectScope string

const (
	ProjectScopeAll        ProjectScope = "all"
	ProjectScopeMine       ProjectScope = "mine"
	ProjectScopeUnassigned ProjectScope = "unassigned"
)

func (s ProjectScope) IsValid() bool {
	return s == ProjectScopeAll || s == ProjectScopeMine || s == ProjectScopeUnassigned
}

type SearchSort string

const (
	SortDistance    SearchSort = "distance"
	SortProbability SearchSort = "probability"
	SortOpenBeds    SearchSort = "openBeds"
)

func (s SearchSort) IsValid() bool {
	return s == SortDistance || s == SortProbability || s == SortOpenBeds
}

type Role string

const (
	RoleCoordinator Role = "coordinator"
	RoleBedManager  Role = "bedManager"
	RoleAdmin       Role = "admin"
)

type PushScope string

const (
	PushScopeAll  PushScope = "all"
	PushScopeMine PushScope = "mine"
	PushScopeOff  PushScope = "off"
)

func (s PushScope) IsValid() bool {
	return s == PushScopeAll || s == PushScopeMine || s == PushScopeOff
}

type Visibility string

const (
	VisibilityPrivate Visibility = "private"
	VisibilityTeam    Visibility = "team"
)

func (v Visibility) IsValid() bool { return v == VisibilityPrivate || v == VisibilityTeam }

type Outcome string

const (
	OutcomeAccepted Outcome = "accepted"
	OutcomeDeclined Outcome = "declined"
	OutcomePending  Outcome = "pending"
	OutcomeNoAnswer Outcome = "noAnswer"
)

func (o Outcome) IsValid() bool {
	return o == OutcomeAccepted || o == OutcomeDeclined || o == OutcomePending || o == OutcomeNoAnswer
}

type DeclineReason string

var declineReasons = []DeclineReason{"noBed", "noSpecialist", "diversion", "insurance", "other"}

func (r DeclineReason) IsValid() bool { return slices.Contains(declineReasons, r) }

type AlertKind string

const (
	AlertBedsChanged      AlertKind = "bedsChanged"
	AlertDiversionChanged AlertKind = "diversionChanged"
	AlertSpecialtyChanged AlertKind = "specialtyChanged"
)
