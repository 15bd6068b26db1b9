# PENDING(course)
from fastapi import APIRouter

router = APIRouter()
