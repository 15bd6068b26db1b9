from garita.console.course.hub import HubPage
from garita.console.course.lessons import LessonView
from garita.console.course.mentorships import MentorshipView
from garita.console.course.modules import ModuleView
from garita.console.sections import ConsoleSection

VIEWS: list[type[ConsoleSection]] = [LessonView, ModuleView, MentorshipView, HubPage]
